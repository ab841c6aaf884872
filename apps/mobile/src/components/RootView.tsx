import { createContext, useState, type ReactNode } from 'react';
import { Dimensions, StyleSheet, View } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppSizeContext } from '../hooks/useIsWideLayout';
import { createSheetStack, SheetStackContext } from './sheetStack';

type Props = Readonly<{ children: ReactNode }>;

/** The insets of the whole window. A screen's own bottom inset is 0 while a bar is below it. */
export const WindowInsetsContext = createContext({ top: 0, right: 0, bottom: 0, left: 0 });

/** Provides safe areas, the keyboard, the sheet stack and the app's size. */
export function RootView({ children }: Props): ReactNode {
  const [size, setSize] = useState<{ width: number; height: number }>(Dimensions.get('window'));
  const [sheetStack] = useState(createSheetStack);
  return (
    <View style={styles.root} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <SafeAreaProvider>
        <WindowInsetsProvider>
          <KeyboardProvider>
            <AppSizeContext value={size}>
              <SheetStackContext value={sheetStack}>{children}</SheetStackContext>
            </AppSizeContext>
          </KeyboardProvider>
        </WindowInsetsProvider>
      </SafeAreaProvider>
    </View>
  );
}

function WindowInsetsProvider({ children }: Props): ReactNode {
  return <WindowInsetsContext value={useSafeAreaInsets()}>{children}</WindowInsetsContext>;
}

const styles = StyleSheet.create({ root: { flex: 1 } });
