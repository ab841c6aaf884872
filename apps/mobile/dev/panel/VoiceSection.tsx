import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { DevControls } from '../controls';
import { Choice, Section } from './inputs';

const LISTED_UTTERANCE_COUNT = 5;

export function VoiceSection({ fakes: { textToSpeech } }: DevControls): ReactNode {
  const utterances = useStore(textToSpeech.store, (state) => state.utterances);
  const lastUtterance = utterances.at(-1);

  useEffect(() => {
    if (!lastUtterance) return;
    const audibleUtterance = new SpeechSynthesisUtterance(lastUtterance.text);
    audibleUtterance.volume = lastUtterance.volume;
    speechSynthesis.speak(audibleUtterance);
  }, [lastUtterance]);

  return (
    <Section title="Spoken">
      {!lastUtterance && <p>Nothing yet. Begin a drive in Route Risk and choose a speed.</p>}
      <ol reversed start={utterances.length}>
        {utterances
          .slice(-LISTED_UTTERANCE_COUNT)
          .reverse()
          .map(({ text }, index) => (
            <li key={utterances.length - index}>{text}</li>
          ))}
      </ol>
      <Choice
        label="Engine"
        store={textToSpeech.store}
        field="isEngineAvailable"
        options={{ Working: true, Broken: false }}
      />
    </Section>
  );
}
