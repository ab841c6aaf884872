import { AdverseConditionsScreen } from '../../screens/eld/hours/AdverseConditionsScreen';
import { HoursExplanationScreen } from '../../screens/eld/hours/HoursExplanationScreen';
import { EldLayout, MODAL_OPTIONS } from '../options';

export const HOURS_ROUTES = {
  HoursExplanation: { screen: HoursExplanationScreen, layout: EldLayout },
  AdverseConditions: { screen: AdverseConditionsScreen, layout: EldLayout, options: MODAL_OPTIONS },
};
