import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from '../../../components/Banner';
import { listOpenProposals } from '../../../domain/eld/changes/edits';
import { needsDeletedDays } from '../../../domain/eld/retention';
import { formatCount } from '../../../domain/text';
import { useDutyLog } from '../../../hooks/eld/useDutyLog';

export function ProposedEditsBanner(): ReactNode {
  const navigation = useNavigation();
  const { log, history, retentionStartMs } = useDutyLog();
  const proposalCount = listOpenProposals(log).length;
  if (proposalCount === 0 || history !== 'restored') return null;
  if (needsDeletedDays(log, retentionStartMs)) return null;
  return (
    <Banner
      tone="warning"
      icon="file-document-edit-outline"
      title={`Your fleet suggests ${formatCount(proposalCount, 'edit')}`}
      action={{ label: 'Review', onPress: () => navigation.navigate('ProposedEdits') }}
    />
  );
}
