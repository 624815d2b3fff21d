import { useMutation } from '@tanstack/react-query';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState } from 'react';

import { useApi, type Chat } from '../../api';
import { IconButton, ListPanel, ListRow, ScreenHeader, Sheet, useToast } from '../../design';
import { DeleteChatDialog, RenameChatDialog } from '../../history';
import { useAppNavigation } from '../../navigation';
import { useServices } from '../../services';
import type { MessageHistory } from '../messages/useMessages';
import { createChatDocument, fetchAllMessages } from './chatExport';

interface ChatHeaderProps {
  chat: Chat;
  history: MessageHistory;
}

export function ChatHeader({ chat, history }: ChatHeaderProps) {
  const api = useApi();
  const navigation = useAppNavigation();
  const { share } = useServices();
  const { showErrorToast } = useToast();
  const [overlay, setOverlay] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const closeOverlay = () => setOverlay(null);

  const { mutate: exportChat, isPending: isExporting } = useMutation({
    async mutationFn() {
      const isComplete = history.isLoaded && !history.hasEarlierPage;
      const messages = isComplete ? history.messages : await fetchAllMessages(api, chat.id);
      await share.shareDocument(createChatDocument(chat, messages));
    },
    onError: showErrorToast,
  });

  // iOS cannot present the share sheet while the menu is closing.
  const isExportRequested = useRef(false);
  function requestExport() {
    isExportRequested.current = true;
    closeOverlay();
  }
  function exportIfRequested() {
    if (isExportRequested.current) {
      isExportRequested.current = false;
      exportChat();
    }
  }

  return (
    <>
      <ScreenHeader
        title={chat.title}
        actions={
          <IconButton
            icon={Ellipsis}
            label="Chat options"
            color="text"
            isLoading={isExporting}
            onPress={() => setOverlay('menu')}
          />
        }
      />
      <Sheet
        title={chat.title}
        isVisible={overlay === 'menu'}
        onDismiss={closeOverlay}
        onClosed={exportIfRequested}
      >
        <ListPanel>
          <ListRow
            title="Rename"
            icon={Pencil}
            trailing={null}
            onPress={() => setOverlay('rename')}
          />
          <ListRow
            title="Export as Markdown"
            icon={FileText}
            trailing={null}
            onPress={requestExport}
          />
          <ListRow
            title="Delete"
            icon={Trash}
            trailing={null}
            isDestructive
            onPress={() => setOverlay('delete')}
          />
        </ListPanel>
      </Sheet>
      <RenameChatDialog chat={overlay === 'rename' ? chat : null} onDismiss={closeOverlay} />
      <DeleteChatDialog
        chat={overlay === 'delete' ? chat : null}
        onDismiss={closeOverlay}
        onDelete={() => navigation.goBack()}
      />
    </>
  );
}
