import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import type { Chat } from '../api';
import { ListPanel, ListRow, Sheet } from '../design';
import { useAppNavigation } from '../navigation';
import type { ChatAction } from './ChatRow';
import { DeleteChatDialog } from './DeleteChatDialog';
import { RenameChatDialog } from './RenameChatDialog';

/** The state of `ChatActions`. Rows call `startAction`. */
export function useChatActions() {
  const navigation = useAppNavigation();
  const [current, setCurrent] = useState<{ action: ChatAction; chat: Chat } | null>(null);

  function startAction(action: ChatAction, chat: Chat) {
    if (action === 'open') {
      navigation.navigate('Chat', { chatId: chat.id });
    } else {
      setCurrent({ action, chat });
    }
  }

  return {
    startAction,
    dismissAction: () => setCurrent(null),
    getActionChat: (action: ChatAction) => (current?.action === action ? current.chat : null),
  };
}

/** A row's long-press menu and the dialogs that it opens. */
export function ChatActions({ actions }: { actions: ReturnType<typeof useChatActions> }) {
  const { startAction, dismissAction, getActionChat } = actions;
  const menuChat = getActionChat('showMenu');
  return (
    <>
      <Sheet isVisible={menuChat !== null} title={menuChat?.title ?? ''} onDismiss={dismissAction}>
        {menuChat && (
          <ListPanel>
            <ListRow
              title="Rename"
              icon={Pencil}
              trailing={null}
              onPress={() => startAction('rename', menuChat)}
            />
            <ListRow
              title="Delete"
              icon={Trash}
              trailing={null}
              isDestructive
              onPress={() => startAction('delete', menuChat)}
            />
          </ListPanel>
        )}
      </Sheet>
      <RenameChatDialog chat={getActionChat('rename')} onDismiss={dismissAction} />
      <DeleteChatDialog chat={getActionChat('delete')} onDismiss={dismissAction} />
    </>
  );
}
