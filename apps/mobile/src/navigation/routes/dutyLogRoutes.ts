import { EditRecordScreen } from '../../screens/eld/log/EditRecordScreen';
import { ProposedEditsScreen } from '../../screens/eld/log/ProposedEditsScreen';
import { StatusChangeScreen } from '../../screens/eld/log/StatusChangeScreen';
import { TripDetailsScreen } from '../../screens/eld/log/TripDetailsScreen';
import { EldLayout, MODAL_OPTIONS } from '../options';

export const DUTY_LOG_ROUTES = {
  EditRecord: { screen: EditRecordScreen, layout: EldLayout, options: MODAL_OPTIONS },
  ProposedEdits: { screen: ProposedEditsScreen, layout: EldLayout },
  StatusChange: { screen: StatusChangeScreen, layout: EldLayout, options: MODAL_OPTIONS },
  TripDetails: { screen: TripDetailsScreen, layout: EldLayout, options: MODAL_OPTIONS },
};
