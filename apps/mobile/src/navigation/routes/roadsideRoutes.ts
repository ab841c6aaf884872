import { LogCopyScreen } from '../../screens/eld/roadside/LogCopyScreen';
import { RoadsideScreen } from '../../screens/eld/roadside/RoadsideScreen';
import { MODAL_OPTIONS } from '../options';

/** These have no entitlement gate: a driver keeps access to saved logs after an expiry. */
export const ROADSIDE_ROUTES = {
  SavedLogs: RoadsideScreen,
  LogCopy: { screen: LogCopyScreen, options: MODAL_OPTIONS },
};
