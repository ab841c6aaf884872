import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from '../../../components/Banner';
import { formatCount } from '../../../domain/text';
import { useUncertifiedDays } from '../../../hooks/eld/useCertification';

type Props = Readonly<{
  /** Called just before Certify Logs opens. */
  onOpen?: () => void;
}>;

export function UncertifiedDaysNotice({ onOpen }: Props): ReactNode {
  const navigation = useNavigation();
  const dayCount = useUncertifiedDays().length;
  if (dayCount === 0) return null;

  function openCertifyLogs(): void {
    onOpen?.();
    navigation.navigate('Eld', { screen: 'Certify' });
  }

  return (
    <Banner
      tone="warning"
      icon="draw"
      title={`${formatCount(dayCount, 'day')} to certify`}
      action={{ label: 'Sign now', onPress: openCertifyLogs }}
    />
  );
}
