import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { DevControls } from '../controls';
import { Actions, Row, Section } from './inputs';

const LISTED_UTTERANCE_COUNT = 5;

/** What the app sends to the speaker, the notification shade and the share sheet. */
export function OutputSection({ fakes }: DevControls): ReactNode {
  const { fileSharing, notifications, textToSpeech, vehicle } = fakes;
  const file = useStore(fileSharing.store, ({ sharedFiles }) => sharedFiles.at(-1));
  const utterances = useStore(textToSpeech.store, (state) => state.utterances);
  const lastUtterance = utterances.at(-1);
  // The vehicle ticks every second, which also shows a notification that has become due.
  useStore(vehicle.store);

  useEffect(() => {
    if (!lastUtterance) return;
    const audibleUtterance = new SpeechSynthesisUtterance(lastUtterance.text);
    audibleUtterance.volume = lastUtterance.volume;
    speechSynthesis.speak(audibleUtterance);
    // Otherwise skipping ahead queues minutes of speech.
    return () => speechSynthesis.cancel();
  }, [lastUtterance]);

  return (
    <Section title="Spoken">
      <div className="utterances" role="log">
        {!lastUtterance && (
          <span>
            Nothing yet. Sign in, tap Open hazard map and Start Driving Mode, then set a speed.
          </span>
        )}
        {utterances
          .slice(-LISTED_UTTERANCE_COUNT)
          .reverse()
          .map(({ text }, index) => (
            <p key={utterances.length - index}>{text}</p>
          ))}
      </div>
      {notifications.getShownNotifications().map(({ id, title }) => (
        <Actions
          key={id}
          label="Notification"
          actions={{ [title]: () => notifications.pressNotification(id) }}
        />
      ))}
      {file && (
        <Row label="Shared file">
          <a download={file.name} href={`data:text/csv,${encodeURIComponent(file.content)}`}>
            {file.name}
          </a>
        </Row>
      )}
    </Section>
  );
}
