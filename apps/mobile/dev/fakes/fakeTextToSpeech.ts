import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TextToSpeech } from '../../src/platform/textToSpeech';

interface SpeechState {
  isEngineAvailable: boolean;
  /** While true, an utterance stays in progress. */
  isBlocked: boolean;
  isDucking: boolean;
  chimeCount: number;
  utterances: { text: string; volume: number }[];
}

export interface FakeTextToSpeech extends TextToSpeech {
  store: StoreApi<SpeechState>;
  getSpokenTexts(): string[];
}

export function createFakeTextToSpeech(): FakeTextToSpeech {
  const store = createStore<SpeechState>(() => ({
    isEngineAvailable: true,
    isBlocked: false,
    isDucking: false,
    chimeCount: 0,
    utterances: [],
  }));

  function waitUntilUnblocked(signal: AbortSignal): Promise<void> {
    return new Promise((resolve) => {
      signal.addEventListener('abort', () => resolve());
      store.subscribe(({ isBlocked }) => {
        if (!isBlocked) resolve();
      });
    });
  }

  return {
    store,
    getSpokenTexts: () => store.getState().utterances.map(({ text }) => text),
    prepareEngine: async () => store.getState().isEngineAvailable,

    async speak({ text, volume, signal }) {
      const { chimeCount, isBlocked, isDucking, isEngineAvailable, utterances } = store.getState();
      if (isDucking) throw new Error(`The utterance "${text}" overlaps the previous one`);
      store.setState({ chimeCount: chimeCount + 1 });
      if (!isEngineAvailable) return 'failed';

      store.setState({ isDucking: true, utterances: [...utterances, { text, volume }] });
      await (isBlocked ? waitUntilUnblocked(signal) : Promise.resolve());
      store.setState({ isDucking: false });
      return signal.aborted ? 'stopped' : 'spoken';
    },

    restoreDucking: () => Promise.resolve(),
    releaseAudio: async () => store.setState({ isDucking: false }),
  };
}
