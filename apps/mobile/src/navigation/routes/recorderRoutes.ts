import { RecorderHelpScreen } from '../../screens/eld/recorder/RecorderHelpScreen';
import { SelectVehicleScreen } from '../../screens/eld/recorder/SelectVehicleScreen';
import { EldLayout, MODAL_OPTIONS } from '../options';

export const RECORDER_ROUTES = {
  SelectVehicle: { screen: SelectVehicleScreen, layout: EldLayout, options: MODAL_OPTIONS },
  RecorderHelp: { screen: RecorderHelpScreen, layout: EldLayout, options: MODAL_OPTIONS },
};
