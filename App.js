import { Startup } from './src/bootstrap/Startup';
import { AppNavigator } from './src/navigation/AppNavigator';
import { AppProviders } from './src/providers/AppProviders';

export function App({ services }) {
  return (
    <AppProviders services={services}>
      <Startup>
        <AppNavigator />
      </Startup>
    </AppProviders>
  );
}
