import type { ReactNode } from 'react';

import { DetailList } from '../../../../components/DetailList';
import type { TransferRequest } from '../../../../validation/transfer';
import { METHOD_LABELS } from './transferText';

export function TransferSummary({ method, routingCode }: Readonly<TransferRequest>): ReactNode {
  const valuesByLabel = {
    Logs: 'Today and the previous 7 days',
    Method: METHOD_LABELS[method],
    'Routing code': routingCode || 'None',
  };
  return <DetailList valuesByLabel={valuesByLabel} />;
}
