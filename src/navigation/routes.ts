import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Attachment } from '../api';

export type RootStackParamList = {
  SignIn: { email?: string } | undefined;
  SignUp: { email?: string } | undefined;
  ForgotPassword: { email?: string } | undefined;

  ChatList: undefined;
  /** `isNew` marks an id that the app has just generated, which the server does not have yet. */
  Chat: { chatId: string; isNew?: boolean };
  ImageViewer: { attachment: Attachment; prompt?: string };
  Paywall: undefined;
  Settings: undefined;
  Subscription: undefined;
  UpgradeAccount: undefined;

  Help: undefined;
  HelpArticle: { articleId: string };
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export function useAppNavigation(): NativeStackNavigationProp<RootStackParamList> {
  return useNavigation<NativeStackNavigationProp<RootStackParamList>>();
}
