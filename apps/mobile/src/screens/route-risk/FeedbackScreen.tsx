import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

type Props = StaticScreenProps<{ feature: 'route_risk' | 'road_conditions' } | undefined>;

export function FeedbackScreen(_props: Props): ReactNode {
  return null;
}
