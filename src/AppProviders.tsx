import { NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SessionProvider } from './auth';
import {
  AppErrorBoundary,
  createNavigationTheme,
  ThemeProvider,
  ToastProvider,
  useTheme,
} from './design';
import { ServicesProvider, type AppServices } from './services';

interface AppProvidersProps {
  services: AppServices;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesProvider services={services}>
          <ThemeProvider>
            <ToastProvider>
              <AppErrorBoundary>
                <SessionProvider>
                  <ThemedNavigationContainer>{children}</ThemedNavigationContainer>
                </SessionProvider>
              </AppErrorBoundary>
            </ToastProvider>
          </ThemeProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function ThemedNavigationContainer({ children }: { children: ReactNode }) {
  const theme = createNavigationTheme(useTheme());
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      {children}
    </NavigationContainer>
  );
}
