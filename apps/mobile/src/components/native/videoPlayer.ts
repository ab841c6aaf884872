/** A player that fills its parent, starts once loaded and stops when unmounted. */
export type VideoPlayerProps = Readonly<{
  url: string;
  /** Called when the video cannot be loaded, or stalls until a timeout. */
  onError: () => void;
  /** Called after each change at which the player may have reconfigured the app's audio session. */
  onAudioSessionChange: () => void;
}>;
