import type { ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { summarizeHours, type HoursSnapshot } from '../../../domain/hours/text/hoursSummary';
import { useHours } from '../../../hooks/eld/useHours';
import { useIsMoving } from '../../../hooks/useIsMoving';
import { AdverseConditionsSection } from './AdverseConditionsSection';
import { GlanceView } from './GlanceView';
import { LogRestoreCard } from './LogRestoreCard';
import { RecapSection } from './RecapSection';
import { RestSection } from './RestSection';
import { TimerExplanationSection } from './TimerExplanationSection';
import { TIMER_STYLES } from './timerStyle';

export function HoursExplanationScreen(): ReactNode {
  const snapshot = useHours();
  const Content = useIsMoving() ? GlanceView : Explanation;
  return (
    <Screen header={<ScreenHeader title="Your hours" />}>
      {snapshot ? <Content snapshot={snapshot} /> : <LogRestoreCard />}
    </Screen>
  );
}

function Explanation({ snapshot }: Readonly<{ snapshot: HoursSnapshot }>): ReactNode {
  const { level, title, message } = summarizeHours(snapshot);
  const { tone, icon } = TIMER_STYLES[level];
  return (
    <>
      <Banner tone={tone} icon={icon} title={title} message={message} />
      <RestSection snapshot={snapshot} />
      <TimerExplanationSection snapshot={snapshot} />
      <RecapSection hours={snapshot.hours} />
      <AdverseConditionsSection hours={snapshot.hours} />
      <AppText variant="caption" color="textMuted" isCentered>
        All times are your home terminal’s.
      </AppText>
    </>
  );
}
