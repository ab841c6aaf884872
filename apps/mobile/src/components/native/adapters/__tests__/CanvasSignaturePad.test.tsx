import { fireEvent, render, screen } from '@testing-library/react-native';

import { TEST_SIGNATURE } from '../../../../test-utils/builders/signature';
import { CanvasSignaturePad } from '../CanvasSignaturePad';

const mockInjectJavaScript = jest.fn();

// The library itself runs; only its native web view is replaced.
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    WebView({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => ({ injectJavaScript: mockInjectJavaScript }));
      return <View testID="web-view" {...props} />;
    },
  };
});

async function renderPad(signature: string | null = null) {
  const handlers = { onSign: jest.fn(), onDrawingChange: jest.fn() };
  await render(<CanvasSignaturePad signature={signature} inkColor="#191B1A" {...handlers} />);
  return handlers;
}

function postMessage(data: string) {
  return fireEvent(screen.getByTestId('web-view'), 'message', { nativeEvent: { data } });
}

it('requests the image when a stroke ends', async () => {
  await renderPad();

  await postMessage('END');

  expect(mockInjectJavaScript).toHaveBeenCalledWith('readSignature();true;');
});

it('reports the image that the web view returns', async () => {
  const { onSign } = await renderPad();

  await postMessage(TEST_SIGNATURE);

  expect(onSign).toHaveBeenCalledWith(TEST_SIGNATURE);
});

it('reports no signature for an empty canvas', async () => {
  const { onSign } = await renderPad();

  await postMessage('EMPTY');

  expect(onSign).not.toHaveBeenCalled();
});

it('reports the start and the end of a stroke', async () => {
  const { onDrawingChange } = await renderPad();

  await postMessage('BEGIN');
  await postMessage('END');

  expect(onDrawingChange.mock.calls).toEqual([[true], [false]]);
});

it('loads an earlier signature into the page', async () => {
  await renderPad(TEST_SIGNATURE);

  expect(screen.getByTestId('web-view').props.source.html).toContain(TEST_SIGNATURE);
});
