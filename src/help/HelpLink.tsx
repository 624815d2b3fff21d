import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '../design';
import type { LinkedArticleId } from './linkedArticles';
import { useOpenArticle } from './useOpenArticle';

interface HelpLinkProps {
  articleId: LinkedArticleId;
  label: string;
  /** Called before navigating, so that a sheet can close. */
  onOpen?(): void;
  style?: StyleProp<ViewStyle>;
}

export function HelpLink({ articleId, label, onOpen, style }: HelpLinkProps) {
  const openArticle = useOpenArticle();

  function followLink() {
    onOpen?.();
    openArticle(articleId);
  }

  return <Button variant="text" isCompact label={label} onPress={followLink} style={style} />;
}
