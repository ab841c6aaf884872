import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { StateView } from '../../../components/StateView';
import { findEditRefusal, listOpenProposals } from '../../../domain/eld/changes/edits';
import type { DutyRecord } from '../../../domain/eld/events';
import { useDutyLog } from '../../../hooks/eld/useDutyLog';
import { useIsMoving } from '../../../hooks/useIsMoving';
import { useLogNowMs } from '../../../hooks/useNowMs';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSubmission } from '../../../hooks/useSubmission';
import { ProposalReview } from './ProposalReview';

const CLOCK_INTERVAL_MS = 15_000;

const OUTCOMES = {
  accepted: {
    icon: 'check',
    title: 'Edit accepted',
    message: 'Your log keeps the original too. If you had certified that day, certify it again.',
  },
  rejected: {
    icon: 'close',
    tone: 'neutral',
    title: 'Edit rejected',
    message: 'Your log stays as it was. Your fleet will see your answer.',
  },
  none: {
    icon: 'check',
    title: 'No edits to review',
    message: 'Your fleet can suggest edits, but only you can change your log.',
  },
} as const;

/** Shows one proposal at a time. An outcome follows each, so a double tap cannot answer two. */
export function ProposedEditsScreen(): ReactNode {
  const navigation = useNavigation();
  const { dutyLog } = useRuntime();
  const { log } = useDutyLog();
  const isMoving = useIsMoving();
  const nowMs = useLogNowMs(CLOCK_INTERVAL_MS);
  const answer = useSubmission(
    ({ proposal, isAccepted }: { proposal: DutyRecord; isAccepted: boolean }) =>
      dutyLog.answerProposal(proposal.id, isAccepted),
  );
  const [proposal] = listOpenProposals(log);
  const header = <ScreenHeader title="Suggested edit" />;

  if (answer.isSuccess || !proposal) {
    const answerOutcome = answer.variables?.isAccepted ? OUTCOMES.accepted : OUTCOMES.rejected;
    return (
      <Screen header={header}>
        <StateView {...(answer.isSuccess || answer.isPending ? answerOutcome : OUTCOMES.none)}>
          {proposal ? (
            <Button label="Review next edit" onPress={answer.reset} />
          ) : (
            <Button label="Done" onPress={navigation.goBack} />
          )}
        </StateView>
      </Screen>
    );
  }

  const refusal = findEditRefusal(log, proposal, nowMs);
  const isAccepting = answer.isPending && answer.variables.isAccepted;
  const isRejecting = answer.isPending && !isAccepting;
  return (
    <Screen
      header={header}
      footer={
        <>
          {isMoving && <Banner tone="warning" title="Stop the truck to answer." />}
          <ErrorBanner error={answer.error} />
          <ButtonRow>
            <Button
              label="Reject"
              variant="outlined"
              isDisabled={isMoving || isAccepting}
              isBusy={isRejecting}
              onPress={() => answer.mutate({ proposal, isAccepted: false })}
            />
            <Button
              label="Accept"
              isDisabled={isMoving || isRejecting || refusal !== null}
              isBusy={isAccepting}
              onPress={() => answer.mutate({ proposal, isAccepted: true })}
            />
          </ButtonRow>
        </>
      }
    >
      <ProposalReview proposal={proposal} refusal={refusal} nowMs={nowMs} />
    </Screen>
  );
}
