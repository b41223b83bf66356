import { Startup } from './src/bootstrap/Startup';
import { AppNavigator } from './src/navigation/AppNavigator';
import { AppProviders } from './src/providers/AppProviders';
import { TimerProvider } from './src/providers/TimerProvider';

export function App({ services }) {
  return (
    <AppProviders services={services}>
      <Startup>
        <TimerProvider>
          <AppNavigator />
        </TimerProvider>
      </Startup>
    </AppProviders>
  );
}
