import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { Numeral } from '../../../components/Numeral';
import { ProgressBar } from '../../../components/ProgressBar';
import { Sheet } from '../../../components/Sheet';
import type { DutyStatus } from '../../../domain/eld/events';
import { STOP_PROMPT_TIMEOUT_MS } from '../../../domain/recorder/automaticStatus';
import { useRecorder } from '../../../hooks/eld/useRecorder';
import { useLogNowMs } from '../../../hooks/useNowMs';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSubmission } from '../../../hooks/useSubmission';
import { SPACING } from '../../../theme/metrics';

export function StopPrompt(): ReactNode {
  const { dutyLog, recorder } = useRuntime();
  const isDue = useRecorder((state) => state.isStopPromptDue);
  const answer = useSubmission((status: DutyStatus) =>
    status === 'D' ? recorder.continueDriving() : dutyLog.changeStatus({ status }),
  );

  function selectStatus(status: DutyStatus): void {
    if (isDue && !answer.isPending) answer.mutate(status);
  }

  return (
    <Sheet
      isVisible={isDue}
      isUrgent
      onHidden={answer.reset}
      title="Are you still driving?"
      message="You’ve been stopped for 5 minutes."
    >
      <Countdown />
      <ErrorBanner error={answer.error} />
      <View style={styles.answers}>
        <ButtonRow>
          <Button label="Off Duty" variant="tonal" onPress={() => selectStatus('OFF')} />
          <Button label="Sleeper" variant="tonal" onPress={() => selectStatus('SB')} />
        </ButtonRow>
        <ButtonRow>
          <Button label="Still driving" variant="outlined" onPress={() => selectStatus('D')} />
          <Button label="Go On Duty" onPress={() => selectStatus('ON')} />
        </ButtonRow>
      </View>
    </Sheet>
  );
}

function Countdown(): ReactNode {
  const nowMs = useLogNowMs(1000);
  const promptAtMs = useRecorder((state) => state.stopPromptAtMs) ?? 0;
  const elapsedMs = Math.min(Math.max(nowMs - promptAtMs, 0), STOP_PROMPT_TIMEOUT_MS);
  const remainingMs = STOP_PROMPT_TIMEOUT_MS - elapsedMs;

  return (
    <Card fill="warningSoft">
      <View accessible role="timer" style={styles.countdown}>
        <AppText variant="bodyStrong" color="warning" style={styles.countdownLabel}>
          On Duty starts in
        </AppText>
        <Numeral
          value={String(Math.ceil(remainingMs / 1000))}
          unit="sec"
          size={40}
          color="warning"
        />
      </View>
      <ProgressBar fraction={remainingMs / STOP_PROMPT_TIMEOUT_MS} color="warning" />
    </Card>
  );
}

const styles = StyleSheet.create({
  answers: { gap: SPACING.gap },
  countdown: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  countdownLabel: { flex: 1 },
});
