import { fireEvent, screen } from '@testing-library/react-native';

/** A PNG of one black pixel. */
export const TEST_SIGNATURE =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR4nGNgYGD4DwABBAEAX+XDSwAAAABJRU5ErkJggg==';

/** Signs the `SignatureField` on the screen, or the one at `padIndex` if there are several. */
export async function drawSignature(padIndex = 0): Promise<void> {
  const pad = (await screen.findAllByTestId('signature-pad')).at(padIndex);
  if (!pad) throw new RangeError(`No signature pad is rendered at padIndex ${padIndex}`);
  await fireEvent(pad, 'sign', TEST_SIGNATURE);
}
