import {
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioPlayer,
} from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { SpeechOutcome, TextToSpeech, Utterance } from '../textToSpeech';
import { applyTimeout } from '../timeout';
import { systemClock } from './systemClock';

const ENGINE_START_TIMEOUT_MS = 3000;
const NATIVE_CALL_TIMEOUT_MS = 3000;
const UTTERANCE_TIMEOUT_MS = 10_000;
// Speech follows the chime, which also gives a Bluetooth link time to wake up.
const CHIME_DURATION_MS = 600;

/** A native call that stayed pending would block the voice queue for the rest of the drive. */
async function limitNativeCall(name: string, call: Promise<void>): Promise<void> {
  const hasCompleted = call.then(() => true);
  if (!(await applyTimeout(systemClock, NATIVE_CALL_TIMEOUT_MS, hasCompleted))) {
    throw new Error(`${name} timed out after ${NATIVE_CALL_TIMEOUT_MS} ms`);
  }
}

// Omitted fields reset to their defaults, so every call passes the whole mode.
function setAudioMode(interruptionMode: 'duckOthers' | 'mixWithOthers'): Promise<void> {
  const mode = { interruptionMode, shouldPlayInBackground: true, playsInSilentMode: true };
  return limitNativeCall('setAudioModeAsync', setAudioModeAsync(mode));
}

function setAudioActive(isActive: boolean): Promise<void> {
  return limitNativeCall('setIsAudioActiveAsync', setIsAudioActiveAsync(isActive));
}

/** The engine can omit every callback, so timeouts decide that it failed. */
function speakAfterChime({ text, volume, signal }: Utterance): Promise<SpeechOutcome> {
  let cancelTimer: () => void;
  return new Promise<SpeechOutcome>((resolve) => {
    function failAfter(timeoutMs: number): void {
      cancelTimer();
      cancelTimer = systemClock.startTimer(() => resolve('failed'), timeoutMs);
    }

    cancelTimer = systemClock.startTimer(() => {
      failAfter(ENGINE_START_TIMEOUT_MS);
      Speech.speak(text, {
        volume,
        // Android does not parse a tag with a region.
        language: Platform.OS === 'ios' ? 'en-US' : 'en',
        useApplicationAudioSession: true,
        onStart: () => failAfter(UTTERANCE_TIMEOUT_MS),
        onDone: () => resolve('spoken'),
        onStopped: () => resolve('stopped'),
        onError: () => resolve('failed'),
      });
    }, CHIME_DURATION_MS);

    if (signal.aborted) resolve('stopped');
    signal.addEventListener('abort', () => resolve('stopped'));
  }).finally(() => cancelTimer());
}

export function createExpoTextToSpeech(): TextToSpeech {
  let chimePlayer: AudioPlayer | undefined;
  let isSpeaking = false;
  let needsDeactivation = false;

  // Speech requests no audio focus on Android; a playing clip does. The clip is a chime and then
  // silence, 12 s in all and not looped, so that focus is released even if JavaScript stalls.
  async function getChimePlayer(): Promise<AudioPlayer> {
    if (!chimePlayer) await setAudioMode(Platform.OS === 'ios' ? 'mixWithOthers' : 'duckOthers');
    chimePlayer ??= createAudioPlayer(require('../../../assets/chime.m4a'), {
      keepAudioSessionActive: true,
    });
    return chimePlayer;
  }

  async function playChime(player: AudioPlayer, volume: number): Promise<void> {
    needsDeactivation = true;
    // expo-video clears the ducking option on iOS.
    if (Platform.OS === 'ios') await setAudioMode('duckOthers');
    await setAudioActive(true);
    player.volume = volume;
    await limitNativeCall('seekTo', player.seekTo(0));
    player.play();
  }

  async function deactivateAudio(): Promise<void> {
    // iOS refuses while audio is still draining, so a failure is retried once.
    await setAudioActive(false).catch(() => setAudioActive(false));
    // iOS reactivates the session after a phone call, and it must not duck then.
    if (Platform.OS === 'ios') await setAudioMode('mixWithOthers');
    needsDeactivation = false;
  }

  return {
    async prepareEngine() {
      await getChimePlayer();
      const voices = await applyTimeout(
        systemClock,
        ENGINE_START_TIMEOUT_MS,
        Speech.getAvailableVoicesAsync(),
      );
      return voices !== null && voices.length > 0;
    },

    async speak(utterance) {
      const player = await getChimePlayer();
      isSpeaking = true;
      // A failed cleanup does not change what the driver heard. `releaseAudio` repeats it.
      try {
        await playChime(player, utterance.volume);
        const outcome = await speakAfterChime(utterance);
        if (outcome !== 'spoken') {
          await Promise.allSettled([limitNativeCall('Speech.stop', Speech.stop())]);
        }
        return outcome;
      } finally {
        isSpeaking = false;
        player.pause();
        await Promise.allSettled([deactivateAudio()]);
      }
    },

    async restoreDucking() {
      if (isSpeaking && Platform.OS === 'ios') await setAudioMode('duckOthers');
    },

    async releaseAudio() {
      if (needsDeactivation || Platform.OS === 'android') await deactivateAudio();
    },
  };
}
