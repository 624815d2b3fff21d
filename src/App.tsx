import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppServices } from './services';

interface AppProps {
  /** The entry point's adapters: native ones on a phone, fakes in the preview and in tests. */
  services: AppServices;
}

export function App({ services }: AppProps) {
  return (
    <AppProviders services={services}>
      <RootNavigator />
    </AppProviders>
  );
}
