import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SpeechOutcome, TextToSpeech } from '../platform/textToSpeech';

type VoiceChannel = 'hazard' | 'status' | 'hours' | 'test';

/** Higher is spoken first. A hazard cannot wait, because the vehicle is approaching it. */
export const VOICE_PRIORITIES = { notice: 0, hours: 1, low: 2, med: 3, high: 4 };

interface Announcement {
  channel: VoiceChannel;
  priority: number;
  /** Called when the announcement's turn comes. Null drops it as out of date. */
  getText(): string | null;
}

export type AnnouncementOutcome = SpeechOutcome | 'dropped';

/** Speaks one announcement at a time, for every feature. */
export interface VoiceQueue {
  store: StoreApi<{ isVoiceAvailable: boolean; isSilenced: boolean }>;
  /** Never rejects. Await it in a location callback, or Android suspends it in the background. */
  announce(announcement: Announcement): Promise<AnnouncementOutcome>;
  /** Stops the current and the waiting announcements of `channel`. */
  cancelChannel(channel: VoiceChannel): void;
  /** While silenced, as in the sleeper berth, only the `test` channel is spoken. */
  setSilenced(isSilenced: boolean): void;
  /** Starts the speech engine and updates `isVoiceAvailable`. */
  checkVoice(): Promise<void>;
  releaseIdleAudio(): Promise<void>;
}

interface Dependencies {
  textToSpeech: TextToSpeech;
  getVolume(): number;
  reportError(error: unknown): void;
}

export function createVoiceQueue({
  textToSpeech,
  getVolume,
  reportError,
}: Dependencies): VoiceQueue {
  const store = createStore(() => ({ isVoiceAvailable: true, isSilenced: false }));
  const mutex = new Mutex();
  const unfinishedEntries = new Set<{ channel: VoiceChannel; controller: AbortController }>();

  async function speakAnnouncement(
    announcement: Announcement,
    signal: AbortSignal,
  ): Promise<AnnouncementOutcome> {
    const isSilenced = store.getState().isSilenced && announcement.channel !== 'test';
    const text = signal.aborted || isSilenced ? null : announcement.getText();
    return text === null ? 'dropped' : textToSpeech.speak({ text, volume: getVolume(), signal });
  }

  return {
    store,

    async announce(announcement) {
      const entry = { channel: announcement.channel, controller: new AbortController() };
      unfinishedEntries.add(entry);
      const outcome = await mutex
        .runExclusive(
          () => speakAnnouncement(announcement, entry.controller.signal),
          announcement.priority,
        )
        .catch((error: unknown) => {
          reportError(error);
          return 'failed' as const;
        });
      unfinishedEntries.delete(entry);
      if (outcome === 'spoken' || outcome === 'failed') {
        store.setState({ isVoiceAvailable: outcome === 'spoken' });
      }
      return outcome;
    },

    cancelChannel(channel) {
      for (const entry of unfinishedEntries) {
        if (entry.channel === channel) entry.controller.abort();
      }
    },

    setSilenced: (isSilenced) => store.setState({ isSilenced }),

    async checkVoice() {
      const isVoiceAvailable = await textToSpeech.prepareEngine().catch((error: unknown) => {
        reportError(error);
        return false;
      });
      store.setState({ isVoiceAvailable });
    },

    async releaseIdleAudio() {
      if (!mutex.isLocked()) await mutex.runExclusive(() => textToSpeech.releaseAudio());
    },
  };
}
