import type { Transfer, TransferStatus } from '../../../../application/roadside/transferSender';
import { getErrorMessage } from '../../../../components/errorMessage';
import type { IconName } from '../../../../components/Icon';
import type { Tone } from '../../../../theme/colors';
import type { TransferRequest } from '../../../../validation/transfer';

export const METHOD_LABELS: Record<TransferRequest['method'], string> = {
  web_services: 'Web services',
  email: 'Email',
};

const SHOW_DISPLAY = 'Show the officer your logs on this screen.';

interface TransferDescription {
  title: string;
  message: string;
  icon: IconName;
  tone: Tone;
  canRetry: boolean;
}

const DESCRIPTIONS: Record<TransferStatus, TransferDescription> = {
  sending: {
    title: 'Sending your logs',
    message: 'This usually takes a few seconds. You can close this while it finishes.',
    icon: 'send-clock-outline',
    tone: 'neutral',
    canRetry: false,
  },
  sent: {
    title: 'Sent by email',
    message: 'Email gives no receipt here. Ask the officer to confirm that your logs arrived.',
    icon: 'email-check-outline',
    tone: 'accent',
    canRetry: false,
  },
  accepted: {
    title: 'Accepted by FMCSA',
    message: 'The officer can now open your logs.',
    icon: 'check-decagram-outline',
    tone: 'accent',
    canRetry: false,
  },
  rejected: {
    title: 'Rejected by FMCSA',
    message: `${SHOW_DISPLAY} Tell your fleet afterward.`,
    icon: 'alert-octagon-outline',
    tone: 'danger',
    canRetry: true,
  },
  failed: {
    title: 'Not delivered',
    message: `Try again, or try the other method. ${SHOW_DISPLAY}`,
    icon: 'alert-circle-outline',
    tone: 'danger',
    canRetry: true,
  },
  unconfirmed: {
    title: 'No result yet',
    message: `Your logs may not have gone through. Mileward keeps checking. ${SHOW_DISPLAY}`,
    icon: 'cloud-question-outline',
    tone: 'warning',
    canRetry: true,
  },
  noSignal: {
    title: 'No signal',
    message: `Your logs weren’t sent. ${SHOW_DISPLAY}`,
    icon: 'cloud-off-outline',
    tone: 'warning',
    canRetry: true,
  },
  notConfigured: {
    title: 'Transfer isn’t set up',
    message: `Your logs weren’t sent, because this method isn’t set up for your fleet. ${SHOW_DISPLAY}`,
    icon: 'link-variant-off',
    tone: 'warning',
    canRetry: true,
  },
  notSent: {
    title: 'Not sent',
    message: SHOW_DISPLAY,
    icon: 'alert-circle-outline',
    tone: 'danger',
    canRetry: true,
  },
};

export function describeTransfer({ status, error }: Transfer): TransferDescription {
  const description = DESCRIPTIONS[status];
  if (!error) return description;
  return { ...description, message: `${getErrorMessage(error)} ${description.message}` };
}
