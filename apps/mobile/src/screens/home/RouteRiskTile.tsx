import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';

export function RouteRiskTile(): ReactNode {
  const navigation = useNavigation();
  return (
    <Button
      label="Open hazard map"
      icon="map-outline"
      onPress={() => navigation.navigate('HazardMap')}
    />
  );
}
