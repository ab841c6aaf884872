import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { use, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { readBody } from '../../../api/client';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { useNativeComponents } from '../../../components/native/NativeComponents';
import { Touchable } from '../../../components/Touchable';
import type { DrivingEvent } from '../../../domain/check-in/events';
import { useIsPhoneMoving } from '../../../hooks/check-in/useIsPhoneMoving';
import { useIsMoving } from '../../../hooks/useIsMoving';
import { AppSizeContext, useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { useRuntime } from '../../../hooks/useRuntime';
import { useApiClient } from '../../../hooks/useServerQuery';
import { MEDIA_COLORS } from '../../../theme/colors';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { ThemeContext } from '../../../theme/ThemeContext';
import { EventThumbnail } from '../EventThumbnail';

const ASPECT_RATIO = 16 / 9;
// The header and the margins, which share a landscape screen with the whole video.
const RESERVED_HEIGHT = 90;

export function EventVideo({ event }: Readonly<{ event: DrivingEvent }>): ReactNode {
  const isFocused = useIsFocused();
  const isPhoneMoving = useIsPhoneMoving({ isEnabled: isFocused });
  const isMoving = useIsMoving() || isPhoneMoving;
  const isWideLayout = useIsWideLayout();
  const maxWidth = (use(AppSizeContext).height - RESERVED_HEIGHT) * ASPECT_RATIO;

  // Unmounting `Playback` releases the player and its URL, so a video never resumes by itself.
  return (
    <ThemeContext value="dark">
      <View style={isWideLayout ? [styles.rounded, { maxWidth }] : styles.edgeToEdge}>
        <View style={styles.frame}>
          <EventThumbnail event={event} />
          {isMoving && (
            <VideoMessage icon="truck-outline" text="Video is off while you’re driving" />
          )}
          {!isMoving && isFocused && <Playback eventId={event.id} />}
        </View>
      </View>
    </ThemeContext>
  );
}

function Playback({ eventId }: Readonly<{ eventId: string }>): ReactNode {
  const { VideoPlayer } = useNativeComponents();
  const { reportError, services } = useRuntime();
  const api = useApiClient();
  const [hasPlayerFailed, setHasPlayerFailed] = useState(false);
  // Not a query, because a signed URL expires and must never come from a cache.
  const media = useMutation({
    mutationFn: () =>
      readBody(api.GET('/events/{event_id}/media', { params: { path: { event_id: eventId } } })),
    onSettled: () => setHasPlayerFailed(false),
  });

  if (media.isPending) {
    return (
      <View style={[styles.overlay, styles.scrim]}>
        <ActivityIndicator aria-label="Loading video" size="large" color={MEDIA_COLORS.onScrim} />
      </View>
    );
  }
  if (media.isError || hasPlayerFailed) {
    return (
      <Touchable onPress={() => media.mutate()} style={styles.overlay}>
        <VideoMessage icon="refresh" text="Video unavailable, retry" />
      </Touchable>
    );
  }
  if (media.isSuccess) {
    return (
      <View style={[styles.overlay, styles.letterbox]}>
        <VideoPlayer
          url={media.data.videoUrl}
          onError={() => setHasPlayerFailed(true)}
          onAudioSessionChange={() =>
            void services.textToSpeech.restoreDucking().catch(reportError)
          }
        />
      </View>
    );
  }
  return (
    <Touchable aria-label="Play video" onPress={() => media.mutate()} style={styles.overlay}>
      <View style={[styles.playButton, styles.scrim]}>
        <Icon name="play" size={40} />
      </View>
    </Touchable>
  );
}

function VideoMessage({ icon, text }: Readonly<{ icon: IconName; text: string }>): ReactNode {
  return (
    <View aria-live="polite" style={[styles.overlay, styles.scrim, styles.message]}>
      <Icon name={icon} size={40} />
      <AppText variant="bodyStrong" isCentered>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -SPACING.screenMargin, marginBottom: 4 },
  rounded: { alignSelf: 'center', width: '100%', borderRadius: RADIUS.card, overflow: 'hidden' },
  frame: { width: '100%', aspectRatio: ASPECT_RATIO },
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  scrim: { backgroundColor: MEDIA_COLORS.scrim },
  letterbox: { backgroundColor: MEDIA_COLORS.letterbox },
  message: { gap: 8, padding: SPACING.screenMargin },
  playButton: { padding: 12, borderRadius: RADIUS.full },
});
