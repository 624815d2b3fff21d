import { useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useUser } from '../auth';
import { spacing, type TextFieldRef } from '../design';
import { PhotoSheets, usePhotoInput } from '../photo';
import { Composer } from './composer/Composer';
import type { DraftStore } from './composer/DraftStore';
import { EmptyChat, getStarterText, type Starter } from './EmptyChat';
import { Thread } from './thread/Thread';
import { createThreadRows } from './thread/threadRows';
import { useThreadActions } from './thread/useThreadActions';
import type { Conversation } from './useConversation';

interface ChatBodyProps {
  conversation: Conversation;
  drafts: DraftStore;
}

/** The thread and the composer, once the messages and the draft have loaded. */
export function ChatBody({ conversation, drafts }: ChatBodyProps) {
  const { history, pendingQuestion } = conversation;
  const hasAds = useUser().plan === 'free';
  const inputRef = useRef<TextFieldRef>(null);
  const photoInput = usePhotoInput({
    photo: useStore(drafts.store, draft => draft.photo),
    onChange: photo => drafts.update({ photo }),
  });
  const { handleAction, sheets } = useThreadActions(conversation, question => {
    drafts.startEdit(question);
    inputRef.current?.focus();
  });
  const rows = useMemo(
    () => createThreadRows(history.messages, pendingQuestion, hasAds),
    [history.messages, pendingQuestion, hasAds]
  );

  function applyStarter(starter: Starter) {
    drafts.update({ mode: starter.mode, text: getStarterText(starter, drafts.draft.text) });
    if (starter.opensCamera) {
      photoInput.openSourceSheet();
    } else {
      inputRef.current?.focus();
    }
  }

  return (
    <>
      {rows.length > 0 ? (
        <Thread rows={rows} conversation={conversation} onAction={handleAction} />
      ) : (
        <EmptyChat onSelect={applyStarter} />
      )}
      <View style={styles.footer}>
        <Composer
          drafts={drafts}
          conversation={conversation}
          photoInput={photoInput}
          inputRef={inputRef}
        />
      </View>
      <PhotoSheets input={photoInput} />
      {sheets}
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
