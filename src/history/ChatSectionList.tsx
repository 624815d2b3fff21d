import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { RefreshControl, View } from 'react-native';

import type { Chat } from '../api';
import { createThemedStyles, radii, SectionLabel, sizes, spacing, useTheme } from '../design';
import { ChatRow, type ChatAction, type ListedChat } from './ChatRow';

interface ChatSection {
  title: string;
  chats: ListedChat[];
}

type ListItem =
  | { type: 'label'; key: string; title: string }
  | { type: 'chat'; key: string; chat: ListedChat; isFirst: boolean; isLast: boolean };

interface ChatSectionListProps {
  sections: ChatSection[];
  footer: ReactElement | null;
  onAction(action: ChatAction, chat: Chat): void;
  onRefresh(): Promise<unknown>;
  onStartReached?(): void;
  onEndReached(): void;
}

/** A virtualized list that draws each section as a labelled panel. */
export function ChatSectionList({
  sections,
  footer,
  onAction,
  onRefresh,
  onStartReached,
  onEndReached,
}: ChatSectionListProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  function renderItem({ item }: { item: ListItem }) {
    if (item.type === 'label') {
      return <SectionLabel>{item.title}</SectionLabel>;
    }
    return (
      <View style={[styles.cell, item.isFirst && styles.firstCell, item.isLast && styles.lastCell]}>
        <ChatRow chat={item.chat} onAction={onAction} />
      </View>
    );
  }

  return (
    <FlashList
      data={sections.flatMap(createListItems)}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      // By default the visible rows stay in position, which would hide a chat added at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      onStartReached={onStartReached}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshList}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.surfaceRaised}
        />
      }
    />
  );
}

function createListItems({ title, chats }: ChatSection): ListItem[] {
  const rows = chats.map<ListItem>((chat, index) => ({
    type: 'chat',
    key: chat.id,
    chat,
    isFirst: index === 0,
    isLast: index === chats.length - 1,
  }));
  return rows.length > 0 ? [{ type: 'label', key: title, title }, ...rows] : [];
}

const useStyles = createThemedStyles(colors => ({
  // The last row scrolls clear of the floating button.
  content: { paddingHorizontal: spacing.lg, paddingBottom: sizes.control + spacing.xxl },
  cell: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
  },
  lastCell: { borderBottomLeftRadius: radii.panel, borderBottomRightRadius: radii.panel },
  footer: { paddingTop: spacing.lg },
}));
