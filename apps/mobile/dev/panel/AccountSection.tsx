import type { ReactNode } from 'react';

import type { DevControls } from '../controls';
import { Actions, Choice, Section } from './inputs';

// The logins of server/dev/seeds/accounts.py.
const DEMO_PASSWORD = 'mileward-demo';

export function AccountSection({ runtime, fakes }: DevControls): ReactNode {
  async function signInAs(login: string): Promise<void> {
    if (runtime.session.getDriver()) await runtime.session.signOut();
    await runtime.session.signIn({ email: `${login}@example.com`, password: DEMO_PASSWORD });
  }

  return (
    <Section title="Account">
      <p>Test login: driver@example.com, password {DEMO_PASSWORD}</p>
      <Actions
        label="Use driver"
        actions={{
          'All tools': () => signInAs('driver'),
          'Check-in only': () => signInAs('checkin'),
          'ELD only': () => signInAs('eld'),
          'No subscription': () => signInAs('free'),
        }}
      />
      <Choice
        label="Entitlements"
        store={fakes.entitlements.store}
        field="fixedSet"
        options={{ Server: null, checkin: ['checkin'], eld: ['eld'], None: [] }}
      />
      <Actions
        label="Expire"
        actions={{
          checkin: () => fakes.entitlements.expireEntitlement('checkin'),
          eld: () => fakes.entitlements.expireEntitlement('eld'),
        }}
      />
    </Section>
  );
}
