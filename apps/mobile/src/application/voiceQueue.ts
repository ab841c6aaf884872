import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocalNotification } from '../platform/notifications';
import type { SpeechOutcome, TextToSpeech } from '../platform/textToSpeech';

type VoiceChannel = 'hazard' | 'status' | 'hours' | 'test';

/** Higher is spoken first. A hazard cannot wait, because the vehicle is approaching it. */
export const VOICE_PRIORITIES = { notice: 0, hours: 1, low: 2, med: 3, high: 4 };

interface Announcement {
  channel: VoiceChannel;
  priority: number;
  /** Called when the announcement is dequeued. Null drops it as stale. */
  getText(): string | null;
}

/** With `failed`, only the chime sounded. With `refused`, as in a phone call, nothing did. */
export type VoiceFailure = 'failed' | 'refused';
export type AnnouncementOutcome = SpeechOutcome | VoiceFailure | 'dropped';

export function isVoiceFailure(outcome: AnnouncementOutcome): outcome is VoiceFailure {
  return outcome === 'failed' || outcome === 'refused';
}

interface VoiceState {
  voiceFailure: VoiceFailure | null;
  isSilenced: boolean;
}

/** Speaks one announcement at a time, for every feature. */
export interface VoiceQueue {
  store: StoreApi<VoiceState>;
  /** Never rejects. Await it in a location callback, or Android suspends it in the background. */
  announce(announcement: Announcement): Promise<AnnouncementOutcome>;
  /** Stops the current and the waiting announcements of `channel`. */
  cancelChannel(channel: VoiceChannel): void;
  /** While silenced, as in the sleeper berth, only the `test` channel is spoken. */
  setSilenced(isSilenced: boolean): void;
  /** Returns the channel for an urgent notification, which makes no sound while silenced. */
  getNotificationChannel(): LocalNotification['channel'];
  /** Starts the speech engine and updates `voiceFailure`. */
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
  const store = createStore<VoiceState>(() => ({ voiceFailure: null, isSilenced: false }));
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
          return 'refused' as const;
        });
      unfinishedEntries.delete(entry);
      if (outcome === 'spoken') store.setState({ voiceFailure: null });
      if (isVoiceFailure(outcome)) store.setState({ voiceFailure: outcome });
      return outcome;
    },

    cancelChannel(channel) {
      for (const entry of unfinishedEntries) {
        if (entry.channel === channel) entry.controller.abort();
      }
    },

    setSilenced: (isSilenced) => store.setState({ isSilenced }),
    getNotificationChannel: () => (store.getState().isSilenced ? 'updates' : 'alerts'),

    async checkVoice() {
      const isVoiceAvailable = await textToSpeech.prepareEngine().catch((error: unknown) => {
        reportError(error);
        return false;
      });
      store.setState({ voiceFailure: isVoiceAvailable ? null : 'failed' });
    },

    async releaseIdleAudio() {
      if (!mutex.isLocked()) await mutex.runExclusive(() => textToSpeech.releaseAudio());
    },
  };
}
