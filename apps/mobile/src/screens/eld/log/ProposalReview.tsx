import type { ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { ListCard } from '../../../components/ListCard';
import { draftProposalAnswer, type EditRefusal } from '../../../domain/eld/changes/edits';
import { listEarlierVersions } from '../../../domain/eld/dayRecords';
import type { DutyRecord } from '../../../domain/eld/events';
import { getIsoDate } from '../../../domain/timeZone';
import { useDutyLog } from '../../../hooks/eld/useDutyLog';
import { useDriver } from '../../../hooks/useDriver';
import { EditEffect } from './EditEffect';
import { RecordRow } from './RecordRow';
import { EDIT_REFUSAL_MESSAGES, formatRecordTime, formatUserName } from './recordText';

type Props = Readonly<{ proposal: DutyRecord; refusal: EditRefusal | null; nowMs: number }>;

export function ProposalReview({ proposal, refusal, nowMs }: Props): ReactNode {
  const { timezone } = useDriver();
  const [original] = listEarlierVersions(useDutyLog().log, proposal);
  const proposerName = proposal.proposedBy ? formatUserName(proposal.proposedBy) : 'Your fleet';
  const action = proposal.editedFrom ? 'changing' : 'adding';
  return (
    <>
      <AppText color="textMuted">
        {`${proposerName} suggests ${action} this record. Accept only if it is what really happened.`}
      </AppText>
      <ListCard>
        {original && (
          <RecordRow
            record={original}
            title={formatRecordTime(original.startAt, timezone)}
            badge={<Badge label="Original" />}
          />
        )}
        <RecordRow
          record={proposal}
          title={formatRecordTime(proposal.startAt, timezone)}
          badge={<Badge label="Suggested" tone="warning" />}
        />
      </ListCard>
      {refusal ? (
        <Banner
          tone="danger"
          title="This edit can’t be accepted"
          message={EDIT_REFUSAL_MESSAGES[refusal]}
        />
      ) : (
        <EditEffect
          drafts={draftProposalAnswer(proposal.id, true)}
          date={getIsoDate(proposal.startAt, timezone)}
          nowMs={nowMs}
        />
      )}
    </>
  );
}
