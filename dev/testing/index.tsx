import { NavigationContainerRefContext } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { useContext, type ContextType, type ReactElement, type ReactNode } from 'react';

import type { User } from '../../src/api';
import { AppProviders } from '../../src/AppProviders';
import type { RootStackParamList } from '../../src/navigation';
import type { AppServices } from '../../src/services';
import { createInMemoryApi, createUser, type TestApi } from '../api';
import { createInMemoryServices, type InMemoryServices } from '../fakes/inMemory';

export * from '../api';
export * from './actions';

type RouteName = keyof RootStackParamList;
type Destination = {
  [Name in RouteName]: undefined extends RootStackParamList[Name]
    ? { name: Name; params?: RootStackParamList[Name] }
    : { name: Name; params: RootStackParamList[Name] };
}[RouteName];

interface RenderOptions {
  /** A server that the test has already filled. */
  api?: TestApi;
  /** The signed-in user; a free guest by default. Pass null to start signed out. */
  user?: User | null;
  /** Replacements for these two services; every other one is an in-memory fake. */
  services?: Partial<Pick<AppServices, 'billing' | 'ads'>>;
  /** Scripts the fakes before the first render. */
  prepare?(services: InMemoryServices): void | Promise<void>;
}

/** Renders the whole app, then opens `route` on top of the first screen. */
export async function renderApp({
  route,
  ...options
}: RenderOptions & { route?: Destination } = {}) {
  // Loaded here so that a component's test does not load every screen.
  const { RootNavigator } = require('../../src/navigation/RootNavigator');
  const app = await renderInProviders(<RootNavigator />, ({ children }) => children, options);
  if (route) {
    await app.navigate(route);
  }
  return app;
}

/** Renders a component as the only screen. It can navigate; `getCurrentRoute` tells where to. */
export function renderWithProviders(element: ReactElement, options: RenderOptions = {}) {
  return renderInProviders(element, SingleScreenNavigator, options);
}

const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;
const EMPTY_SCREENS: Record<RouteName, typeof EmptyScreen> = {
  SignIn: EmptyScreen,
  SignUp: EmptyScreen,
  ForgotPassword: EmptyScreen,
  ChatList: EmptyScreen,
  Chat: EmptyScreen,
  ImageViewer: EmptyScreen,
  Paywall: EmptyScreen,
  Settings: EmptyScreen,
  Subscription: EmptyScreen,
  UpgradeAccount: EmptyScreen,
  Help: EmptyScreen,
  HelpArticle: EmptyScreen,
};

function SingleScreenNavigator({ children }: { children: ReactNode }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Test">{() => children}</Stack.Screen>
      {Object.entries(EMPTY_SCREENS).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}

async function renderInProviders(
  element: ReactElement,
  Navigator: (props: { children: ReactNode }) => ReactNode,
  { api = createInMemoryApi(), user = createUser(), services: overrides, prepare }: RenderOptions
) {
  const services = createInMemoryServices({ transport: api, ...overrides });
  if (user) {
    await services.tokenStore.setToken(api.createSession(user).token);
  }
  await prepare?.(services);

  let navigation: ContextType<typeof NavigationContainerRefContext>;

  function NavigationProbe() {
    navigation = useContext(NavigationContainerRefContext);
    return null;
  }

  function Wrapper({ children }: { children: ReactNode }) {
    return (
      <AppProviders services={services}>
        <Navigator>{children}</Navigator>
        <NavigationProbe />
      </AppProviders>
    );
  }

  async function mount() {
    render(element, { wrapper: Wrapper });
    // The fakes resolve in microtasks, so the session is restored when this scope ends.
    await act(async () => {});
  }

  await mount();
  return {
    api,
    services,
    navigate: ({ name, params }: Destination) =>
      act(async () => navigation!.navigate(name, params)),
    getCurrentRoute: () => navigation!.getCurrentRoute(),
    /** Switches the device's network and the server's reachability together. */
    setOnline: (isOnline: boolean) =>
      act(async () => {
        api.isOnline = isOnline;
        services.network.setOnline(isOnline);
        if (!isOnline) {
          api.dropConnections();
        }
      }),
    /** Starts the app again on its first screen, with the same storage and server. */
    async restart() {
      screen.unmount();
      await mount();
    },
  };
}
