import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasStatus } from '../../../api/errors';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { getErrorMessage } from '../../../components/errorMessage';
import type { IconName } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';

const STEP_COUNT = 3;

type Props = Readonly<{
  stepNumber: number;
  icon: IconName;
  title: string;
  message: string;
  field: ReactNode;
  error: Error | null;
  /** The buttons. */
  children: ReactNode;
}>;

function getResetErrorMessage(error: Error): string {
  if (hasStatus(error, 401))
    return 'That code is wrong or has expired. Check it, or get a new one.';
  if (hasStatus(error, 429)) return 'Too many tries. Wait 15 minutes and try again.';
  return getErrorMessage(error);
}

/** The layout that the three screens of a password reset share. */
export function ResetStep({
  stepNumber,
  icon,
  title,
  message,
  field,
  error,
  children,
}: Props): ReactNode {
  const progress = (
    <AppText variant="label" color="textMuted">
      Step {stepNumber} of {STEP_COUNT}
    </AppText>
  );
  return (
    <Screen header={<ScreenHeader title="Set password" trailing={progress} />}>
      <View style={styles.form}>
        <IconTile icon={icon} />
        <View style={styles.heading}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color="textMuted">{message}</AppText>
        </View>
        {field}
        {error && <Banner tone="danger" title={getResetErrorMessage(error)} />}
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: 16, padding: 8 },
  heading: { gap: 4, marginBottom: 4 },
});
