import { fireEvent, screen } from '@testing-library/react-native';

import { TEST_SIGNATURE } from '../builders/signature';

/** Signs the `SignatureField` on the screen, or the one at `padIndex` if there are several. */
export async function drawSignature(padIndex = 0): Promise<void> {
  const pad = (await screen.findAllByTestId('signature-pad')).at(padIndex);
  if (!pad) throw new RangeError(`No signature pad is rendered at padIndex ${padIndex}`);
  await fireEvent(pad, 'sign', TEST_SIGNATURE);
}
