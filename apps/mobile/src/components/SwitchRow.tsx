import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../theme/metrics';
import { useColors } from '../theme/ThemeContext';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

type Props = Readonly<{
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}>;

/** The whole row is the touch target, which a platform switch alone is too small to be. */
export function SwitchRow({ title, subtitle, isOn, onChange }: Props): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={title}
      accessibilityHint={subtitle}
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        trailing={
          <View
            style={[
              styles.track,
              isOn && styles.trackOn,
              { backgroundColor: isOn ? colors.accent : colors.border },
            ]}
          >
            <View style={[styles.thumb, { backgroundColor: colors.background }]} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, borderRadius: RADIUS.full },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 26, height: 26, borderRadius: RADIUS.full },
});
