import type { ApiSchemas } from '../api/client';
import type { Driver } from '../domain/driver';
import { buildDriver } from './builders';
import {
  buildErrorResponse,
  createFakeServer,
  type FakeRequest,
  type FakeServer,
} from './fakeServer';
import { createTestApp, flushAsyncWork, type TestApp } from './testApp';

type FeedbackBatch = ApiSchemas['FeedbackBatch'];

export const FIRST_DRIVER = buildDriver();
export const SECOND_DRIVER = buildDriver({
  id: '00000000-0000-4000-8000-000000000002',
  email: 'second@example.com',
  name: 'Second Driver',
});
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

function createAccountServer(entitlements: Driver['entitlements']): AccountServer {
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

/** Without `eld`, a sign-in records no log event, so the outbox starts empty. */
export async function createSignedInApp(
  entitlements: Driver['entitlements'] = [],
): Promise<TestApp & { server: AccountServer }> {
  const server = createAccountServer(entitlements);
  const app = await createTestApp({ server });
  await signInDriver(app, FIRST_DRIVER);
  return { ...app, server };
}

export async function signInDriver({ runtime }: TestApp, { email }: Driver): Promise<void> {
  await runtime.session.signIn({ email, password: 'test-password' });
  await flushAsyncWork();
}

export async function signOutDriver({ runtime }: TestApp): Promise<void> {
  await runtime.session.signOut();
  await flushAsyncWork();
}

/** Adds one feedback record to the outbox, and returns its ID. */
export async function submitRecord({ runtime }: TestApp, text = 'valid'): Promise<string> {
  const id = await runtime.feedback.submitFeedback({ feature: 'route_risk', rating: 4, text });
  await flushAsyncWork();
  return id;
}

export async function setNetworkMode(
  { fakes }: TestApp,
  mode: 'online' | 'offline',
): Promise<void> {
  fakes.network.store.setState({ mode });
  await flushAsyncWork();
}
