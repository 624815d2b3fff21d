import { useQueryClient } from '@tanstack/react-query';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { dropOldestPages, loadNextPage, queryKeys, useIsOnline, type Chat } from '../api';
import { Banner, Button, EmptyState, ErrorState, spacing, Spinner } from '../design';
import { groupChatsByDate } from './chatDates';
import { ChatListSkeleton } from './ChatListSkeleton';
import type { ChatAction } from './ChatRow';
import { ChatSectionList } from './ChatSectionList';
import type { ChatListState } from './useChatList';

interface ChatHistoryProps {
  list: ChatListState;
  onAction(action: ChatAction, chat: Chat): void;
  onNewChat(): void;
}

/** All chats by date with the New chat button, or the loading, empty or error state. */
export function ChatHistory({ list, onAction, onNewChat }: ChatHistoryProps) {
  const { query, chats } = list;
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const newChatProps = { label: 'New chat', icon: Plus, isPill: true, onPress: onNewChat };

  if (query.isLoadingError) {
    return (
      <ErrorState title="Couldn't load your chats" error={query.error} onRetry={query.refetch} />
    );
  }
  if (query.data && chats.length === 0) {
    return (
      <EmptyState icon={MessagesSquare} title="No chats yet — ask your first question">
        <Button {...newChatProps} />
      </EmptyState>
    );
  }

  function renderFooter() {
    if (query.isFetchingNextPage) {
      return <Spinner label="Loading older chats" />;
    }
    return query.isFetchNextPageError ? (
      <Banner
        tone="neutral"
        message="Couldn't load older chats."
        action={{ label: 'Retry', onPress: () => loadNextPage(query) }}
      />
    ) : null;
  }

  return (
    <>
      {query.isRefetchError && isOnline && (
        <Banner
          tone="warning"
          message="Couldn't refresh your chats."
          action={{ label: 'Retry', onPress: query.refetch }}
          style={styles.banner}
        />
      )}
      {query.isPending ? (
        <ChatListSkeleton label="Loading chats" />
      ) : (
        <ChatSectionList
          sections={groupChatsByDate(chats, new Date())}
          footer={renderFooter()}
          onAction={onAction}
          onRefresh={query.refetch}
          onStartReached={() => dropOldestPages(queryClient, queryKeys.chatList)}
          onEndReached={() => loadNextPage(query)}
        />
      )}
      <Button {...newChatProps} style={styles.floatingButton} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
  floatingButton: { position: 'absolute', end: spacing.lg, bottom: spacing.sm },
});
