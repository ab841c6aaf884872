import { InspectionDetailScreen } from '../../screens/eld/inspections/InspectionDetailScreen';
import { InspectionFormScreen } from '../../screens/eld/inspections/form/InspectionFormScreen';
import { EldLayout, MODAL_OPTIONS } from '../options';

export const INSPECTION_ROUTES = {
  InspectionDetail: { screen: InspectionDetailScreen, layout: EldLayout },
  InspectionForm: { screen: InspectionFormScreen, layout: EldLayout, options: MODAL_OPTIONS },
};
