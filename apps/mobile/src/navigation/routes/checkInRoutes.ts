import { ActivityScreen } from '../../screens/check-in/ActivityScreen';
import { CheckInLayout } from '../options';

export const CHECK_IN_ROUTES = {
  CheckIn: { screen: ActivityScreen, layout: CheckInLayout },
};
