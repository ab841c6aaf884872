import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { MAX_CONTENT_WIDTH } from '../../../theme/metrics';
import { HazardList } from './HazardList';

type Props = Omit<ComponentProps<typeof HazardList>, 'header'> &
  Readonly<{
    hasMapFailed: boolean;
    /** Closes the list. After a failure, it also loads the map again. */
    onShowMap: () => void;
    onRoadConditionsPress: () => void;
  }>;

export function HazardListView({
  hasMapFailed,
  onShowMap,
  onRoadConditionsPress,
  ...listProps
}: Props): ReactNode {
  return (
    <View style={styles.column}>
      <ScreenHeader
        title="Crash areas"
        trailing={
          !hasMapFailed && (
            <IconButton icon="map-outline" label="Show map" fill="surface" onPress={onShowMap} />
          )
        }
      />
      <HazardList
        {...listProps}
        header={
          <>
            {hasMapFailed && (
              <Banner
                tone="warning"
                icon="map-marker-off-outline"
                title="The map couldn’t load"
                message="Driving Mode works without it."
                action={{ label: 'Reload', onPress: onShowMap }}
              />
            )}
            <ListCard>
              <ListRow
                leading={<Icon name="weather-snowy-rainy" />}
                title="Road conditions"
                trailing={<Badge label="Preview" />}
                onPress={onRoadConditionsPress}
              />
            </ListCard>
          </>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingTop: 6,
  },
});
