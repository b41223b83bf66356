import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '../bootstrap/ErrorBoundary';
import { DialogProvider } from './DialogProvider';
import { ServicesProvider } from './ServicesProvider';
import { TapShieldProvider } from './TapShieldProvider';
import { ThemeProvider } from './ThemeProvider';

export function AppProviders({ services, children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider>
            <ServicesProvider services={services}>
              <ErrorBoundary>
                <TapShieldProvider>
                  <DialogProvider>{children}</DialogProvider>
                </TapShieldProvider>
              </ErrorBoundary>
            </ServicesProvider>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
