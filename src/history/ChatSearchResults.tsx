import SearchX from 'lucide-react-native/icons/search-x';

import { loadNextPage, useIsOnline, type Chat } from '../api';
import { Banner, EmptyState, ErrorState, Spinner } from '../design';
import { ChatListSkeleton } from './ChatListSkeleton';
import type { ChatAction } from './ChatRow';
import { ChatSectionList } from './ChatSectionList';
import { useChatSearch } from './useChatSearch';

const OFFLINE_MESSAGE = "While you're offline, search covers the titles saved on this phone.";

interface ChatSearchResultsProps {
  searchText: string;
  cachedChats: Chat[];
  onAction(action: ChatAction, chat: Chat): void;
}

export function ChatSearchResults({ searchText, cachedChats, onAction }: ChatSearchResultsProps) {
  const isOnline = useIsOnline();
  const { titleQuery, titleMatches, messageMatches, isSearching, error, refetch } = useChatSearch(
    searchText,
    cachedChats
  );

  if (titleMatches.length === 0 && messageMatches.length === 0) {
    if (isOnline && isSearching) {
      return <ChatListSkeleton label="Searching" />;
    }
    if (isOnline && error) {
      return <ErrorState title="Couldn't search your chats" error={error} onRetry={refetch} />;
    }
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title="No chats found"
        message={isOnline ? 'Check the spelling or try a shorter word.' : OFFLINE_MESSAGE}
      />
    );
  }

  function renderFooter() {
    if (!isOnline) {
      return <Banner tone="neutral" message={OFFLINE_MESSAGE} />;
    }
    if (isSearching || titleQuery.isFetchingNextPage) {
      return <Spinner label="Searching" />;
    }
    return (
      error && (
        <Banner
          tone="warning"
          message="Some results may be missing."
          action={{ label: 'Retry', onPress: refetch }}
        />
      )
    );
  }

  return (
    <ChatSectionList
      sections={[
        { title: 'Titles', chats: titleMatches },
        { title: 'In messages', chats: messageMatches },
      ]}
      footer={renderFooter()}
      onAction={onAction}
      onRefresh={refetch}
      onEndReached={() => loadNextPage(titleQuery)}
    />
  );
}
