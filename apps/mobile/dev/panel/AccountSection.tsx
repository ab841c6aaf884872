import type { ReactNode } from 'react';

import type { DevControls } from '../controls';
import { Actions, Choice, Row, Section } from './inputs';

// The logins of server/dev/seeds/accounts.py.
const DEMO_PASSWORD = 'mileward-demo';

export function AccountSection({ runtime, fakes }: DevControls): ReactNode {
  async function signInAs(login: string): Promise<void> {
    if (runtime.session.getDriver()) await runtime.session.signOut();
    await runtime.session.signIn({ email: `${login}@example.com`, password: DEMO_PASSWORD });
  }

  return (
    <Section title="Account">
      <Actions
        label="Sign in with"
        actions={{
          'All tools': () => signInAs('driver'),
          'Check-in': () => signInAs('checkin'),
          ELD: () => signInAs('eld'),
          'No subscription': () => signInAs('free'),
        }}
      />
      <Row label="Or type">driver@example.com, password {DEMO_PASSWORD}</Row>
      <Choice
        label="Entitlements"
        store={fakes.entitlements.store}
        field="fixedSet"
        options={{ 'From server': null, 'Check-in': ['checkin'], ELD: ['eld'], None: [] }}
      />
      <Actions
        label="Expire"
        actions={{
          'Check-in': () => fakes.entitlements.expireEntitlement('checkin'),
          ELD: () => fakes.entitlements.expireEntitlement('eld'),
        }}
      />
    </Section>
  );
}
