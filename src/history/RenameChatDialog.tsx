import { useState } from 'react';
import { countGraphemes } from 'unicode-segmenter/grapheme';

import type { Chat } from '../api';
import { Dialog, TextField } from '../design';
import { collapseWhitespace } from '../text';
import { useChangeChat } from './chatChanges';

const MAX_TITLE_LENGTH = 60;

interface RenameChatDialogProps {
  /** The dialog is visible while this is not null. */
  chat: Chat | null;
  onDismiss(): void;
}

export function RenameChatDialog({ chat, onDismiss }: RenameChatDialogProps) {
  const { mutate: changeChat, isError, variables: lastChange } = useChangeChat();
  const [typedText, setTypedText] = useState<string | null>(null);

  // After a failed save, the dialog reopens with the title that was typed.
  const hasFailedTitle = isError && lastChange.type === 'rename' && lastChange.chatId === chat?.id;
  const text = typedText ?? (hasFailedTitle ? lastChange.title : chat?.title) ?? '';
  const title = collapseWhitespace(text);
  const length = countGraphemes(title);
  const error = validateTitleLength(length);

  function closeDialog() {
    setTypedText(null);
    onDismiss();
  }

  function saveTitle() {
    if (!chat || error) {
      return;
    }
    if (title !== chat.title) {
      changeChat({ type: 'rename', chatId: chat.id, title });
    }
    closeDialog();
  }

  return (
    <Dialog
      isVisible={chat !== null}
      title="Rename chat"
      onDismiss={closeDialog}
      actions={[
        { label: 'Cancel', variant: 'secondary', onPress: closeDialog },
        { label: 'Save', isDisabled: error !== undefined, onPress: saveTitle },
      ]}
    >
      <TextField
        label="Title"
        value={text}
        error={error}
        hint={`${length}/${MAX_TITLE_LENGTH}`}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={setTypedText}
        onSubmitEditing={saveTitle}
      />
    </Dialog>
  );
}

function validateTitleLength(length: number): string | undefined {
  if (length === 0) {
    return 'Enter a title.';
  }
  return length > MAX_TITLE_LENGTH
    ? `Use up to ${MAX_TITLE_LENGTH} characters. This title has ${length}.`
    : undefined;
}
