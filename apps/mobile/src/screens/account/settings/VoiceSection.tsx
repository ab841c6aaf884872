import Slider from '@react-native-community/slider';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { Icon } from '../../../components/Icon';
import { SectionHeader } from '../../../components/SectionHeader';
import { usePreferences } from '../../../hooks/usePreferences';
import { useRuntime } from '../../../hooks/useRuntime';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import { useColors } from '../../../theme/ThemeContext';

// Only Mute silences alerts, because Driving Mode shows that it is on.
const MIN_VOLUME_PERCENT = 10;
const VOLUME_STEP_PERCENT = 5;

export function VoiceSection(): ReactNode {
  const colors = useColors();
  const { account, preferences } = useRuntime();
  const volumePercent = Math.round(usePreferences().voiceVolume * 100);
  const update = useMutation({ mutationFn: preferences.update });
  const testAlert = useMutation({ mutationFn: account.playTestAlert });

  return (
    <>
      <SectionHeader title="Voice alerts" />
      <Card style={styles.card}>
        <View style={styles.sliderRow}>
          <Icon name="volume-low" color="textMuted" />
          <Slider
            aria-label="Voice volume"
            aria-valuemin={MIN_VOLUME_PERCENT}
            aria-valuemax={100}
            aria-valuenow={volumePercent}
            minimumValue={MIN_VOLUME_PERCENT}
            maximumValue={100}
            step={VOLUME_STEP_PERCENT}
            value={volumePercent}
            onValueChange={(percent) => update.mutate({ voiceVolume: percent / 100 })}
            tapToSeek
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors.divider}
            thumbTintColor={colors.accent}
            thumbSize={26}
            style={styles.slider}
          />
          <Icon name="volume-high" color="textMuted" />
        </View>
        <Button
          label="Play a test alert"
          icon="play"
          variant="outlined"
          size="compact"
          onPress={testAlert.mutate}
          isBusy={testAlert.isPending}
        />
      </Card>
      <ErrorBanner error={update.error} />
      {(testAlert.data === 'failed' || testAlert.data === 'refused') && (
        <Banner
          tone="warning"
          title="Voice is unavailable"
          message="Check text-to-speech in your phone’s settings, then try again."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingTop: 4 },
  sliderRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
