import { useRef, useState, type ReactNode } from 'react';
import { Image, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { SignaturePadProps } from '../../src/components/native/signaturePad';

const STROKE_WIDTH = 2.5;
const PIXEL_RATIO = 2;

interface Size {
  width: number;
  height: number;
}

function renderPng(pathData: string, inkColor: string, { width, height }: Size): string {
  const canvas = document.createElement('canvas');
  canvas.width = width * PIXEL_RATIO;
  canvas.height = height * PIXEL_RATIO;
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser provides no 2D canvas context');
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  context.strokeStyle = inkColor;
  context.lineWidth = STROKE_WIDTH;
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.stroke(new Path2D(pathData));
  return canvas.toDataURL('image/png');
}

function formatPoint({ nativeEvent }: GestureResponderEvent): string {
  return `${nativeEvent.locationX} ${nativeEvent.locationY}`;
}

/** Draws with a mouse or a finger. The first stroke replaces a restored signature. */
export function FakeSignaturePad({
  signature,
  inkColor,
  onSign,
  onDrawingChange,
}: SignaturePadProps): ReactNode {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const [pathData, setPathData] = useState('');
  // A stroke can end before its last points are rendered.
  const latestPathData = useRef('');

  function extendPath(commands: string): void {
    latestPathData.current += commands;
    setPathData(latestPathData.current);
  }

  function endStroke(): void {
    onDrawingChange(false);
    onSign(renderPng(latestPathData.current, inkColor, size));
  }

  return (
    <View
      testID="signature-pad"
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        onDrawingChange(true);
        extendPath(`M${formatPoint(event)}l0 0`);
      }}
      onResponderMove={(event) => extendPath(`L${formatPoint(event)}`)}
      onResponderRelease={endStroke}
      onResponderTerminate={endStroke}
      style={PAD_STYLE}
    >
      <View style={styles.drawing}>
        {signature && !pathData ? (
          <Image source={{ uri: signature }} resizeMode="contain" style={styles.drawing} />
        ) : (
          <Svg width="100%" height="100%">
            <Path
              d={pathData}
              fill="none"
              stroke={inkColor}
              strokeWidth={STROKE_WIDTH}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        )}
      </View>
    </View>
  );
}

// `touchAction` is CSS that keeps the browser from scrolling during a stroke.
const PAD_STYLE = { flex: 1, touchAction: 'none', userSelect: 'none' } as const;

const styles = StyleSheet.create({
  drawing: { flex: 1, pointerEvents: 'none' },
});
