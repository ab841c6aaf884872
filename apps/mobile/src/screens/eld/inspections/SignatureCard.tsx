import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { getErrorMessage } from '../../../components/errorMessage';
import { Skeleton } from '../../../components/Skeleton';
import { useServerSignature } from '../../../hooks/eld/useInspections';
import { useDriver } from '../../../hooks/useDriver';
import { LIGHT_COLORS } from '../../../theme/colors';
import { RADIUS } from '../../../theme/metrics';

const SIGNATURE_HEIGHT = 130;

export function SignatureCard({ signature }: Readonly<{ signature: string }>): ReactNode {
  const { name, fleet } = useDriver();
  return (
    <Card>
      <Image
        accessible
        accessibilityLabel={`Signature of ${name}`}
        source={{ uri: signature }}
        contentFit="contain"
        cachePolicy="none"
        style={styles.signature}
      />
      <AppText variant="secondary" color="textMuted" isCentered>
        {name} · {fleet.carrierName}
      </AppText>
    </Card>
  );
}

/** The signature of an inspection that was signed on another phone. */
export function ServerSignature({ inspectionId }: Readonly<{ inspectionId: string }>): ReactNode {
  const { data: signature, error, refetch } = useServerSignature(inspectionId);
  if (signature) return <SignatureCard signature={signature} />;
  if (!error) return <Skeleton heights={[SIGNATURE_HEIGHT]} />;
  return (
    <Banner
      icon="cloud-off-outline"
      title="The signature isn’t saved on this phone"
      message={getErrorMessage(error)}
      action={{ label: 'Retry', onPress: refetch }}
    />
  );
}

const styles = StyleSheet.create({
  // The ink is dark, so its background is light in both themes.
  signature: {
    height: SIGNATURE_HEIGHT,
    borderRadius: RADIUS.field,
    backgroundColor: LIGHT_COLORS.background,
  },
});
