import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useLiveUpdates } from '../api/useLiveUpdates';
import { useSession } from '../auth';
import { useIsReducedMotion } from '../design';
import { useHelpPrefetch } from '../help';
import { ChatScreen } from '../screens/ChatScreen';
import { ChatListScreen } from '../screens/ChatListScreen';
import { ForgotPasswordScreen } from '../screens/ForgotPasswordScreen';
import { HelpArticleScreen } from '../screens/HelpArticleScreen';
import { HelpScreen } from '../screens/HelpScreen';
import { ImageViewerScreen } from '../screens/ImageViewerScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SignUpScreen } from '../screens/SignUpScreen';
import { SubscriptionScreen } from '../screens/SubscriptionScreen';
import { UpgradeAccountScreen } from '../screens/UpgradeAccountScreen';
import { useServices } from '../services';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const { transport } = useServices();
  const { session } = useSession();
  const isReducedMotion = useIsReducedMotion();
  useLiveUpdates(transport, session?.token ?? null);
  useHelpPrefetch();

  // Every screen is a card: a native modal would cover the toast.
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: isReducedMotion ? 'none' : 'default' }}
    >
      {session ? (
        <>
          <Stack.Screen name="ChatList" component={ChatListScreen} />
          <Stack.Screen name="Chat" component={ChatScreen} />
          <Stack.Screen
            name="ImageViewer"
            component={ImageViewerScreen}
            // From iOS 26 a swipe anywhere goes back, which would take over panning a zoomed image.
            options={{
              animation: isReducedMotion ? 'none' : 'fade',
              fullScreenGestureEnabled: false,
            }}
          />
          <Stack.Screen
            name="Paywall"
            component={PaywallScreen}
            options={{ animation: isReducedMotion ? 'none' : 'slide_from_bottom' }}
          />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Subscription" component={SubscriptionScreen} />
          <Stack.Screen name="UpgradeAccount" component={UpgradeAccountScreen} />
        </>
      ) : (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
          <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
        </>
      )}
      <Stack.Screen name="Help" component={HelpScreen} />
      <Stack.Screen name="HelpArticle" component={HelpArticleScreen} />
    </Stack.Navigator>
  );
}
