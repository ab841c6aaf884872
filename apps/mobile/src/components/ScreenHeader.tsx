import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

type Props = Readonly<{
  title: string;
  /** A modal has a close button where other screens have a back arrow. */
  isModal?: boolean;
  trailing?: ReactNode;
}>;

export function ScreenHeader({ title, isModal = false, trailing }: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'arrow-left'}
        label={isModal ? 'Close' : 'Back'}
        onPress={() => navigation.goBack()}
      />
      <AppText
        role="heading"
        variant="header"
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        style={styles.title}
      >
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 60,
    paddingLeft: 4,
    paddingRight: SPACING.screenMargin,
  },
  title: { flex: 1 },
});
