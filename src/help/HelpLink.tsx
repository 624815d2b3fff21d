import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '../design';
import { useAppNavigation } from '../navigation';

/** The ids of the built-in articles, from the file names in server/migrations/help_articles. */
type HelpArticleId =
  | 'modes'
  | 'math'
  | 'checked'
  | 'photos'
  | 'voice'
  | 'images'
  | 'chats'
  | 'limits'
  | 'premium'
  | 'guest-accounts'
  | 'privacy'
  | 'wrong-answer'
  | 'failed-answer'
  | 'offline'
  | 'permissions'
  | 'photo-problems'
  | 'voice-problems'
  | 'image-problems'
  | 'sign-in-problems'
  | 'purchase-problems';

interface HelpLinkProps {
  articleId: HelpArticleId;
  label?: string;
  /** Called before navigating, so that a sheet can close. */
  onOpen?(): void;
  style?: StyleProp<ViewStyle>;
}

export function HelpLink({ articleId, label = 'Learn more', onOpen, style }: HelpLinkProps) {
  const navigation = useAppNavigation();

  function openArticle() {
    onOpen?.();
    navigation.navigate('HelpArticle', { articleId });
  }

  return <Button variant="text" isCompact label={label} onPress={openArticle} style={style} />;
}
