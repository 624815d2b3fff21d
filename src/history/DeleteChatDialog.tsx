import type { Chat } from '../api';
import { ConfirmDialog } from '../design';
import { useChangeChat } from './chatChanges';

interface DeleteChatDialogProps {
  /** The dialog is visible while this is not null. */
  chat: Chat | null;
  onDismiss(): void;
  /** Called on confirmation, before the server answers. */
  onDelete?(): void;
}

export function DeleteChatDialog({ chat, onDismiss, onDelete }: DeleteChatDialogProps) {
  const { mutate: changeChat } = useChangeChat();

  function deleteChat() {
    if (chat) {
      changeChat({ type: 'delete', chatId: chat.id });
      onDismiss();
      onDelete?.();
    }
  }

  return (
    <ConfirmDialog
      isVisible={chat !== null}
      title="Delete this chat?"
      message={`“${chat?.title}” will be deleted with its photos and images. This can't be undone.`}
      confirmLabel="Delete"
      onConfirm={deleteChat}
      onDismiss={onDismiss}
    />
  );
}
