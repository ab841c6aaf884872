import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import type { AppRuntime } from './src/application/runtime';
import {
  NativeComponentsContext,
  type NativeComponents,
} from './src/components/native/NativeComponents';
import { RootView } from './src/components/RootView';
import { RuntimeContext } from './src/hooks/useRuntime';
import { RootNavigator } from './src/navigation/RootNavigator';
import { FailureScreen } from './src/screens/home/FailureScreen';
import { ThemeContext } from './src/theme/ThemeContext';
import { FONT_ASSETS } from './src/theme/typography';

type Props = Readonly<{ runtime: AppRuntime; nativeComponents: NativeComponents }>;

export function App({ runtime, nativeComponents }: Props): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...MaterialCommunityIcons.font });
  const { status } = useStore(runtime.startupStore);
  const theme = useStore(runtime.preferences.store, (preferences) => preferences.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;

  // The splash screen stays until the first view is rendered.
  if (status === 'starting' || !(areFontsLoaded || fontError)) return null;

  return (
    <RootView>
      <RuntimeContext value={runtime}>
        <NativeComponentsContext value={nativeComponents}>
          <ThemeContext value={scheme}>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            <ErrorBoundary FallbackComponent={RenderFailure} onError={runtime.reportError}>
              {status === 'ready' ? <RootNavigator /> : <StartupFailure runtime={runtime} />}
            </ErrorBoundary>
          </ThemeContext>
        </NativeComponentsContext>
      </RuntimeContext>
    </RootView>
  );
}

function StartupFailure({ runtime }: Pick<Props, 'runtime'>): ReactNode {
  return (
    <FailureScreen
      title="Mileward can’t open its saved data"
      message="Alerts and logging are off. Free up storage, update the app, and try again."
      onRetry={() => runtime.start().catch(runtime.reportError)}
    />
  );
}

function RenderFailure({ resetErrorBoundary }: Readonly<FallbackProps>): ReactNode {
  return (
    <FailureScreen
      title="This screen ran into a problem"
      message="Your records are safe, and any alerts and logging are still running."
      onRetry={resetErrorBoundary}
    />
  );
}
