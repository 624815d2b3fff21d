import { View } from 'react-native';

import type { Chat } from '../api';
import {
  createThemedStyles,
  IconTile,
  sizes,
  spacing,
  Text,
  Touchable,
  useIsLargeText,
} from '../design';
import { formatUpdatedAt } from './chatDates';
import { MODE_ICONS } from './modeIcons';
import type { Excerpt } from './useChatSearch';

/** A search result has an `excerpt`, which its row shows instead of the preview. */
export type ListedChat = Chat & { excerpt?: Excerpt };

export type ChatAction = 'open' | 'showMenu' | 'rename' | 'delete';

const ACCESSIBILITY_ACTIONS = [
  { name: 'rename', label: 'Rename' },
  { name: 'delete', label: 'Delete' },
] satisfies { name: ChatAction; label: string }[];

interface ChatRowProps {
  chat: ListedChat;
  onAction(action: ChatAction, chat: Chat): void;
}

export function ChatRow({ chat, onAction }: ChatRowProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { title, preview, excerpt } = chat;
  const time = formatUpdatedAt(new Date(chat.updatedAt), new Date());
  const summary = excerpt ? excerpt.before + excerpt.match + excerpt.after : preview;
  return (
    <Touchable
      aria-label={`${title}, ${time}, ${summary}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={event => onAction(event.nativeEvent.actionName as ChatAction, chat)}
      onPress={() => onAction('open', chat)}
      onLongPress={() => onAction('showMenu', chat)}
      style={styles.row}
    >
      {!isLargeText && <IconTile icon={MODE_ICONS[chat.lastMode ?? 'ask']} />}
      <View style={styles.fill}>
        <View style={!isLargeText && styles.titleLine}>
          <Text
            variant="rowStrong"
            align="left"
            numberOfLines={isLargeText ? 2 : 1}
            style={!isLargeText && styles.fill}
          >
            {title}
          </Text>
          <Text variant="caption" color="textSubtle">
            {time}
          </Text>
        </View>
        <Text variant="secondary" color="textSubtle" align="left" numberOfLines={excerpt ? 2 : 1}>
          {excerpt ? (
            <>
              {excerpt.before}
              <Text variant="secondaryStrong" color="accent" style={styles.match}>
                {excerpt.match}
              </Text>
              {excerpt.after}
            </>
          ) : (
            preview
          )}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.rowPadding,
    paddingVertical: spacing.md,
  },
  fill: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  match: { backgroundColor: colors.accentContainer },
}));
