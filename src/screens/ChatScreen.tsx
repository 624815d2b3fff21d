import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { useEffect } from 'react';

import {
  ChatBody,
  ChatHeader,
  ThreadSkeleton,
  useConversation,
  useDraftStorage,
  useDraftStore,
  useIsChatDeleted,
} from '../chat';
import { Button, EmptyState, ErrorState, Screen, ScreenHeader } from '../design';
import { useChat } from '../history';
import { useAppNavigation, type ScreenProps } from '../navigation';

export function ChatScreen({ route: { params } }: ScreenProps<'Chat'>) {
  // Navigating to another chat can reuse this route, and no state may carry over.
  return <ChatPage key={params.chatId} {...params} />;
}

function ChatPage({ chatId, isNew = false }: ScreenProps<'Chat'>['route']['params']) {
  const navigation = useAppNavigation();
  const chat = useChat(chatId, { isNew });
  const isCreated = !isNew || chat !== undefined;
  const conversation = useConversation(chatId, isCreated);
  const drafts = useDraftStore(isCreated ? chatId : null, chat?.lastMode ?? undefined);
  const isDeleted = useIsChatDeleted(chatId);
  const draftStorage = useDraftStorage();
  const { history } = conversation;

  useEffect(() => {
    if (isDeleted) {
      void draftStorage.purgeDraft(chatId);
    }
  }, [isDeleted, draftStorage, chatId]);

  if (isDeleted) {
    return (
      <Screen header={<ScreenHeader />}>
        <EmptyState
          icon={MessageCircleOff}
          tone="neutral"
          title="This chat was deleted"
          message="It may have been deleted on another device."
        >
          <Button label="Back to chats" isPill onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }

  function renderContent() {
    if (history.isLoaded) {
      return drafts && <ChatBody conversation={conversation} drafts={drafts} />;
    }
    return history.error ? (
      <ErrorState title="Couldn't load this chat" error={history.error} onRetry={history.reload} />
    ) : (
      <ThreadSkeleton />
    );
  }

  const header = chat ? (
    <ChatHeader chat={chat} history={history} />
  ) : (
    <ScreenHeader title={isNew ? 'New chat' : undefined} />
  );
  return <Screen header={header}>{renderContent()}</Screen>;
}
