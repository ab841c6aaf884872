import type { SqlSession } from '../database';

/** Describes a token in secure storage. `signedOut` means that the logout is not sent yet. */
export interface TokenState {
  driverId: string;
  issuedAtMs: number;
  phase: 'signedIn' | 'signedOut' | 'uploadOnly';
}

export function listTokenStates(session: SqlSession): Promise<TokenState[]> {
  return session.getAll(
    'SELECT driver_id AS driverId, issued_at_ms AS issuedAtMs, phase FROM token_state',
  );
}

export function saveTokenState(session: SqlSession, state: TokenState): Promise<void> {
  return session.run(
    'INSERT OR REPLACE INTO token_state (driver_id, issued_at_ms, phase) VALUES (?, ?, ?)',
    [state.driverId, state.issuedAtMs, state.phase],
  );
}

export function markTokenSignedOut(session: SqlSession, driverId: string): Promise<void> {
  return session.run(`UPDATE token_state SET phase = 'signedOut' WHERE driver_id = ?`, [driverId]);
}

export function deleteTokenState(session: SqlSession, driverId: string): Promise<void> {
  return session.run('DELETE FROM token_state WHERE driver_id = ?', [driverId]);
}

export function markTokenRenewed(
  session: SqlSession,
  driverId: string,
  nowMs: number,
): Promise<void> {
  return session.run('UPDATE token_state SET issued_at_ms = ? WHERE driver_id = ?', [
    nowMs,
    driverId,
  ]);
}
