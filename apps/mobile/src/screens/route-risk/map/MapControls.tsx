import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { MAP_CONTROL_SHADOW } from '../../../theme/mapColors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../theme/metrics';
import { Touchable } from '../../../components/Touchable';
import { useColors } from '../../../theme/ThemeContext';
import { ConditionLegend } from '../road-conditions/ConditionLegend';
import type { ConditionLayer } from '../road-conditions/useConditionLayer';

type Props = Readonly<{
  conditionLayer: ConditionLayer;
  onShowList: () => void;
  onRoadConditionsPress: () => void;
  /** Null while the driver's position is unknown. */
  onRecenter: (() => void) | null;
}>;

export function MapControls({
  conditionLayer,
  onShowList,
  onRoadConditionsPress,
  onRecenter,
}: Props): ReactNode {
  const navigation = useNavigation();
  const buttonProps = { fill: 'background', style: styles.shadow } as const;
  return (
    <View style={styles.controls}>
      <View style={styles.toolbar}>
        <IconButton
          {...buttonProps}
          icon="arrow-left"
          label="Back"
          onPress={() => navigation.goBack()}
        />
        <ConditionToggle conditionLayer={conditionLayer} />
        <IconButton
          {...buttonProps}
          icon="format-list-bulleted"
          label="Show list"
          onPress={onShowList}
        />
      </View>
      {conditionLayer.isVisible && (
        <ConditionLegend layer={conditionLayer} onPress={onRoadConditionsPress} />
      )}
      {onRecenter && (
        <View style={styles.recenter}>
          <IconButton
            {...buttonProps}
            icon="crosshairs-gps"
            label="Center on my position"
            onPress={onRecenter}
          />
        </View>
      )}
    </View>
  );
}

function ConditionToggle({ conditionLayer }: Pick<Props, 'conditionLayer'>): ReactNode {
  const { isVisible, toggleVisibility } = conditionLayer;
  const colors = useColors();
  const labelColor = isVisible ? 'onAccent' : 'text';
  return (
    <Touchable
      role="switch"
      aria-checked={isVisible}
      aria-label="Road conditions, preview"
      onPress={toggleVisibility}
      style={[
        styles.toggle,
        styles.shadow,
        { backgroundColor: isVisible ? colors.accent : colors.background },
      ]}
    >
      <View style={styles.toggleLabel}>
        <Icon name="weather-snowy-rainy" size={20} color={labelColor} />
        <AppText
          variant="label"
          color={labelColor}
          maxFontSizeMultiplier={1.5}
          style={styles.toggleText}
        >
          Road conditions
        </AppText>
      </View>
      <Badge label="Preview" tone={isVisible ? 'accent' : 'neutral'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  controls: {
    flex: 1,
    gap: 8,
    paddingHorizontal: SPACING.screenMargin,
    paddingVertical: SPACING.gap,
    pointerEvents: 'box-none',
  },
  toolbar: {
    flexDirection: 'row',

    gap: 8,
    pointerEvents: 'box-none',
  },
  shadow: { boxShadow: MAP_CONTROL_SHADOW },
  recenter: { alignSelf: 'flex-end', marginTop: 'auto', marginBottom: SPACING.gap },
  toggle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexGrow: 1,
    flexShrink: 1,
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 8,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: 264,
    marginLeft: 'auto',
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: RADIUS.sheet,
  },
  toggleLabel: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 8 },
  toggleText: { flexShrink: 1 },
});
