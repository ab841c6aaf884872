import type { ApiSchemas } from '../../api/client';
import type { Driver } from '../../domain/driver';
import { FIRST_DRIVER, SECOND_DRIVER } from '../builders/driver';
import {
  buildErrorResponse,
  createFakeServer,
  type FakeRequest,
  type FakeServer,
} from './fakeServer';

type FeedbackBatch = ApiSchemas['FeedbackBatch'];

/** Feedback with this text is rejected in its batch's results. */
export const INVALID_TEXT = 'invalid';
/** Feedback with this text fails its whole batch with a 422. */
export const MALFORMED_TEXT = 'malformed';

interface AuthSession {
  driver: Driver;
  isUploadOnly: boolean;
}

/** Models the real server's tokens, and its idempotent uploads for feedback. */
export interface AccountServer extends FakeServer {
  sessionsByToken: Map<string, AuthSession>;
  /** The driver whose token stored each record. */
  driverIdsByRecordId: Map<string, string>;
  storeFeedback(request: FakeRequest<FeedbackBatch>): unknown;
}

function readBearerToken({ headers }: FakeRequest): string {
  return headers.get('Authorization')?.replace('Bearer ', '') ?? '';
}

export function createAccountServer(entitlements: Driver['entitlements']): AccountServer {
  const server = createFakeServer();
  const sessionsByToken = new Map<string, AuthSession>();
  const driverIdsByRecordId = new Map<string, string>();
  let tokenCount = 0;

  function issueToken(session: AuthSession): string {
    tokenCount += 1;
    sessionsByToken.set(`token-${tokenCount}`, session);
    return `token-${tokenCount}`;
  }

  function requireSession<Body>(
    handler: (session: AuthSession, request: FakeRequest<Body>) => unknown,
  ): (request: FakeRequest<Body>) => unknown {
    return (request) => {
      const session = sessionsByToken.get(readBearerToken(request));
      return session ? handler(session, request) : buildErrorResponse(401);
    };
  }

  const storeFeedback = requireSession<FeedbackBatch>(({ driver }, { body }) => {
    if (body.records.some(({ text }) => text === MALFORMED_TEXT)) return buildErrorResponse(422);
    const results = body.records.map(({ id, text }) => {
      if (text === INVALID_TEXT) return { id, status: 'rejected' };
      if (driverIdsByRecordId.has(id)) return { id, status: 'duplicate' };
      driverIdsByRecordId.set(id, driver.id);
      return { id, status: 'stored' };
    });
    return { results };
  });

  function logIn({ body }: FakeRequest<{ email: string }>): ApiSchemas['LoginResponse'] {
    const profile = body.email === SECOND_DRIVER.email ? SECOND_DRIVER : FIRST_DRIVER;
    const driver = { ...profile, entitlements };
    return { driver, token: issueToken({ driver, isUploadOnly: false }) };
  }

  function logOut(session: AuthSession, request: FakeRequest<ApiSchemas['LogoutRequest']>): void {
    if (request.body.hasPendingUploads) session.isUploadOnly = true;
    else sessionsByToken.delete(readBearerToken(request));
  }

  server.route('POST /feedback', storeFeedback);
  server.route('POST /auth/login', logIn);
  server.route('POST /auth/logout', requireSession(logOut));
  server.route('POST /auth/reset', () => null);
  server.route('POST /auth/reset/verify', () => null);
  server.route('POST /auth/reset/confirm', logIn);
  server.route(
    'POST /auth/refresh',
    requireSession((session) => ({ token: issueToken(session) })),
  );
  server.route(
    'GET /me',
    requireSession(({ driver }) => driver),
  );
  return { ...server, sessionsByToken, driverIdsByRecordId, storeFeedback };
}
