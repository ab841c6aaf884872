import { StatusChangeScreen } from '../../screens/eld/log/StatusChangeScreen';
import { TripDetailsScreen } from '../../screens/eld/log/TripDetailsScreen';
import { EldLayout, MODAL_OPTIONS } from '../options';

export const DUTY_LOG_ROUTES = {
  StatusChange: { screen: StatusChangeScreen, layout: EldLayout, options: MODAL_OPTIONS },
  TripDetails: { screen: TripDetailsScreen, layout: EldLayout, options: MODAL_OPTIONS },
};
