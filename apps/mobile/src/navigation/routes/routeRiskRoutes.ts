import { DrivingModeScreen } from '../../screens/route-risk/driving/DrivingModeScreen';
import { FeedbackScreen } from '../../screens/route-risk/feedback/FeedbackScreen';
import { HazardMapScreen } from '../../screens/route-risk/map/HazardMapScreen';
import { RoadConditionsScreen } from '../../screens/route-risk/road-conditions/RoadConditionsScreen';
import { MODAL_OPTIONS, PreviewLayout } from '../options';

export const ROUTE_RISK_ROUTES = {
  HazardMap: { screen: HazardMapScreen, layout: PreviewLayout },
  RoadConditions: { screen: RoadConditionsScreen, layout: PreviewLayout },
  DrivingMode: { screen: DrivingModeScreen, layout: PreviewLayout, options: MODAL_OPTIONS },
  Feedback: { screen: FeedbackScreen, options: MODAL_OPTIONS },
};
