import type { ReactNode } from 'react';

import { readBody } from '../../src/api/client';
import { useEntitlement } from '../../src/hooks/useEntitlement';
import { postDevRoute, type DevControls } from '../controls';
import { Actions, Section } from './inputs';

export function CheckInSection({ runtime, fakes }: DevControls): ReactNode {
  const { session } = runtime;
  const hasCheckIn = useEntitlement('checkin');

  function createEvent(behaviour: string): Promise<unknown> {
    return postDevRoute(runtime, '/events', { driverId: session.requireDriver().id, behaviour });
  }

  async function emitPushMessage(): Promise<void> {
    const api = session.getApiClient(session.requireDriver().id);
    const [event] = (await readBody(api.GET('/events'))).events;
    if (!event) throw new Error('The driver has no event for the message to open');
    fakes.push.emitMessage({
      title: 'Test message',
      body: 'Opens your latest event.',
      eventId: event.id,
    });
  }

  return (
    <Section title="Check-in">
      <Actions
        label="Add event"
        isDisabled={!hasCheckIn}
        actions={{
          'Hard braking': () => createEvent('hard_braking'),
          'Lane departure': () => createEvent('lane_departure'),
          'Unknown type': () => createEvent('wideTurn'),
        }}
      />
      <Actions
        label="Push"
        isDisabled={!hasCheckIn}
        actions={{ 'Send test message': emitPushMessage }}
      />
    </Section>
  );
}
