export interface Utterance {
  text: string;
  /** From 0 to 1. */
  volume: number;
  /** Aborting stops the speech. */
  signal: AbortSignal;
}

export type SpeechOutcome = 'spoken' | 'stopped' | 'failed';

export interface TextToSpeech {
  /** Starts the speech engine. Resolves to false when it has no voice. */
  prepareEngine(): Promise<boolean>;
  /**
   * Ducks other audio, plays a chime, speaks, and releases the audio whatever the outcome.
   * The chime sounds even when the engine does not start. Rejects only when nothing sounded.
   * Calls must not overlap.
   */
  speak(utterance: Utterance): Promise<SpeechOutcome>;
  /** Ducks other audio again if an utterance is in progress. A video player clears that on iOS. */
  restoreDucking(): Promise<void>;
  /** Repeats a release that failed, and releases focus that Android granted after a phone call. */
  releaseAudio(): Promise<void>;
}
