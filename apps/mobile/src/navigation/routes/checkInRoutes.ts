import { EventDetailScreen } from '../../screens/check-in/event/EventDetailScreen';
import { BehaviourDetailScreen } from '../../screens/check-in/performance/BehaviourDetailScreen';
import { CheckInTabs } from '../CheckInTabs';
import { CheckInLayout } from '../options';

export const CHECK_IN_ROUTES = {
  CheckIn: { screen: CheckInTabs, layout: CheckInLayout },
  EventDetail: { screen: EventDetailScreen, layout: CheckInLayout },
  BehaviourDetail: { screen: BehaviourDetailScreen, layout: CheckInLayout },
};
