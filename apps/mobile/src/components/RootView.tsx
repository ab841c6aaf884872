import { useState, type ReactNode } from 'react';
import { Dimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppSizeContext } from '../hooks/useIsWideLayout';
import { createSheetStack, SheetStackContext } from './sheetStack';

/** Provides gestures, safe areas, the keyboard, the sheet stack and the app's size. */
export function RootView({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  const [size, setSize] = useState<{ width: number; height: number }>(Dimensions.get('window'));
  const [sheetStack] = useState(createSheetStack);
  return (
    <GestureHandlerRootView onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppSizeContext value={size}>
            <SheetStackContext value={sheetStack}>{children}</SheetStackContext>
          </AppSizeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
