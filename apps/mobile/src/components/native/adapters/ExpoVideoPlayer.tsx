import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoPlayerProps } from '../videoPlayer';

const LOAD_TIMEOUT_MS = 15_000;

export function ExpoVideoPlayer({
  url,
  onError,
  onAudioSessionChange,
}: VideoPlayerProps): ReactNode {
  const player = useVideoPlayer(url, (newPlayer) => {
    // Every other mode requests audio focus on Android, which would interrupt a voice alert.
    newPlayer.audioMixingMode = 'mixWithOthers';
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const hasStarted = useRef(false);
  const reportFailure = useEffectEvent(onError);
  const reportAudioSessionChange = useEffectEvent(onAudioSessionChange);

  useEffect(() => {
    if (status === 'error') reportFailure();
    // `readyToPlay` recurs after each seek, which must not resume a paused video.
    if (status === 'readyToPlay' && !hasStarted.current) {
      hasStarted.current = true;
      player.play();
    }
  }, [player, status]);

  useEffect(() => {
    if (status !== 'loading') return;
    const timeoutId = setTimeout(() => reportFailure(), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [status]);

  // On iOS, expo-video clears `duckOthers` when a player is attached, plays, pauses or is released.
  useEventListener(player, 'playingChange', () => onAudioSessionChange());
  useEffect(() => {
    reportAudioSessionChange();
    return () => reportAudioSessionChange();
  }, []);

  // Android's fullscreen is a separate activity, which would stay open when this view unmounts.
  return (
    <VideoView
      player={player}
      contentFit="contain"
      fullscreenOptions={{ enable: false }}
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
});
