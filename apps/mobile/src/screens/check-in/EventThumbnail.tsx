import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import type { DrivingEvent } from '../../domain/check-in/events';
import { useColors } from '../../theme/ThemeContext';

/** Fills its parent. The icon shows until the image covers it. */
export function EventThumbnail({ event }: Readonly<{ event: DrivingEvent }>): ReactNode {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.frame, { backgroundColor: colors.divider }]}
    >
      <Icon name="video-outline" color="textMuted" />
      <Image
        testID="event-thumbnail"
        accessibilityLabel=""
        source={{ uri: event.thumbnailUrl, cacheKey: `${event.thumbKey}:${event.thumbnailEtag}` }}
        cachePolicy="memory-disk"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
});
