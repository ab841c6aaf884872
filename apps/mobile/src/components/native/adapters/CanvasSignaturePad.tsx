import { useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';

import type { SignaturePadProps } from '../signaturePad';

// Removes the library's frame and buttons, which leaves the bare canvas.
const WEB_STYLE = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    background: transparent;
    border: none;
    box-shadow: none;
  }
  .m-signature-pad--footer { display: none; }
`;

export function CanvasSignaturePad({
  signature,
  inkColor,
  onSign,
  onDrawingChange,
}: SignaturePadProps): ReactNode {
  const canvasRef = useRef<SignatureViewRef>(null);
  return (
    <SignatureCanvas
      ref={canvasRef}
      // The library also repaints `dataURL` after iOS has ended the web view's process.
      dataURL={signature ?? undefined}
      imageType="image/png"
      penColor={inkColor}
      minWidth={1}
      onBegin={() => onDrawingChange(true)}
      onEnd={() => {
        onDrawingChange(false);
        canvasRef.current?.readSignature();
      }}
      onOK={onSign}
      // On Android this keeps a surrounding scroll view from taking over a stroke.
      nestedScrollEnabled
      webStyle={WEB_STYLE}
      webviewContainerStyle={styles.webView}
      webviewProps={{ startInLoadingState: false }}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
