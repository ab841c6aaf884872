import type { ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionHeader } from '../../../components/SectionHeader';
import { StateView } from '../../../components/StateView';
import { StepList } from '../../../components/StepList';
import { FAULT_SUMMARIES, type FaultCode } from '../../../domain/recorder/faults';
import { useRecorder } from '../../../hooks/eld/useRecorder';
import type { ColorName } from '../../../theme/colors';
import { DisconnectCard } from './DisconnectCard';
import { FAULT_REMEDIES, MALFUNCTION_STEPS } from './faultRemedies';

const DISCONNECT_STEPS = [
  'Change your status by hand. Driving doesn’t start on its own.',
  'Reconnect soon. Over 30 minutes in 24 hours with the engine running is a malfunction.',
];

export function RecorderHelpScreen(): ReactNode {
  const isDisconnected = useRecorder((state) => state.connection === 'disconnected');
  const malfunctions = useRecorder((state) => state.malfunctions);
  const diagnostics = useRecorder((state) => state.diagnostics).filter((code) => code !== '2');

  return (
    <Screen header={<ScreenHeader title="What to do" isModal />}>
      {malfunctions.length > 0 && (
        <>
          <SectionHeader title="ELD malfunction" />
          <FaultList codes={malfunctions} color="danger" />
          <StepsCard title="What federal rules require" steps={MALFUNCTION_STEPS} />
        </>
      )}
      {isDisconnected && (
        <>
          <SectionHeader title="Connection" />
          <DisconnectCard />
          <StepsCard title="Until it reconnects" steps={DISCONNECT_STEPS} />
        </>
      )}
      {diagnostics.length > 0 && (
        <>
          <SectionHeader title="Data diagnostic" />
          <FaultList codes={diagnostics} color="warning" />
          <AppText variant="secondary" color="textMuted">
            A diagnostic is noted in your log, but doesn’t call for paper logs.
          </AppText>
        </>
      )}
      {!isDisconnected && malfunctions.length + diagnostics.length === 0 && (
        <StateView
          icon="check-circle-outline"
          title="All clear"
          message="Your ELD has no malfunction or diagnostic."
        />
      )}
    </Screen>
  );
}

function FaultList({
  codes,
  color,
}: Readonly<{ codes: FaultCode[]; color: ColorName }>): ReactNode {
  return (
    <ListCard>
      {codes.map((code) => (
        <ListRow
          key={code}
          title={FAULT_SUMMARIES[code]}
          titleColor={color}
          subtitle={FAULT_REMEDIES[code]}
        />
      ))}
    </ListCard>
  );
}

function StepsCard({ title, steps }: Readonly<{ title: string; steps: string[] }>): ReactNode {
  return (
    <Card>
      <AppText variant="bodyStrong">{title}</AppText>
      <StepList steps={steps} />
    </Card>
  );
}
