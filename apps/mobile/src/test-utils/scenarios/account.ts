import type { Driver } from '../../domain/driver';
import { FIRST_DRIVER } from '../builders/driver';
import { createAccountServer, type AccountServer } from '../servers/accountServer';
import { createTestApp, flushAsyncWork, type TestApp } from '../testApp';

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
