import Camera from 'lucide-react-native/icons/camera';
import { useCallback, useEffect, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { useStore } from 'zustand';

import { getErrorMessage, useIsOnline, type Mode } from '../../api';
import { useUser } from '../../auth';
import { Banner, IconButton, spacing, useToast, type TextFieldRef } from '../../design';
import { ImagesUnavailableNotice } from '../../images';
import { SymbolRow, useCaretInsertion } from '../../math';
import { ComposerPhoto, type PhotoInput } from '../../photo';
import { VoiceButton } from '../../voice';
import { LimitCard } from '../limits/LimitCard';
import { useReachedLimit } from '../limits/useReachedLimit';
import { MODES } from '../modes';
import type { Conversation } from '../useConversation';
import { ComposerField } from './ComposerField';
import { isDraftEmpty, MAX_QUESTION_LENGTH } from './draft';
import type { DraftStore } from './DraftStore';
import { EditNotice } from './EditNotice';
import { LengthCounter } from './LengthCounter';
import { ModeChips } from './ModeChips';
import { SendButton } from './SendButton';
import { ShrinkableStack } from './ShrinkableStack';
import { TargetLanguageChip } from './TargetLanguageChip';
import { useDraftSubmission } from './useDraftSubmission';
import { useRecentLanguages } from './useRecentLanguages';

interface ComposerProps {
  drafts: DraftStore;
  conversation: Conversation;
  photoInput: PhotoInput;
  inputRef: RefObject<TextFieldRef | null>;
}

/** The only subscriber to the draft's text, so a keystroke renders nothing in the thread. */
export function Composer({ drafts, conversation, photoInput, inputRef }: ComposerProps) {
  const draft = useStore(drafts.store);
  const { text, mode, photo, edit } = draft;
  const { status } = conversation;
  const { answerLanguage } = useUser();
  const isOnline = useIsOnline();
  const { showErrorToast } = useToast();
  const { recentCodes, addRecentCode } = useRecentLanguages();
  const { submitDraft, error, dismissError } = useDraftSubmission(drafts, conversation);
  const { insertText, inputProps } = useCaretInsertion(text, changeText);
  const selectMode = useCallback((nextMode: Mode) => drafts.update({ mode: nextMode }), [drafts]);

  // The card waits for the answer that used the last question, so that Stop stays available.
  const limit = useReachedLimit(mode);
  const visibleLimit = status === 'idle' ? limit : null;
  // The card explains a refused send, so the error must not return when the limit lifts.
  useEffect(() => {
    if (visibleLimit && error) {
      dismissError();
    }
  });

  const targetLanguage = draft.targetLanguage ?? recentCodes[0] ?? answerLanguage;
  const length = countGraphemes(text);
  const hasPhoto = Boolean(photo ?? edit?.attachment);
  const hasUnusablePhoto = hasPhoto && mode === 'image';
  const canSend = !isDraftEmpty(draft) && length <= MAX_QUESTION_LENGTH && !hasUnusablePhoto;
  const sendDraft = () => submitDraft(targetLanguage);

  function changeText(nextText: string) {
    drafts.update({ text: nextText, isVoiceNote: draft.isVoiceNote && nextText !== '' });
  }

  function appendTranscript(transcript: string) {
    const separator = /\S$/.test(text) ? ' ' : '';
    drafts.update({ text: text + separator + transcript, isVoiceNote: true });
  }

  function selectLanguage(code: string) {
    drafts.update({ targetLanguage: code });
    addRecentCode(code);
  }

  function cancelEdit() {
    photoInput.removePhoto();
    drafts.clear();
  }

  if (visibleLimit) {
    return (
      <ShrinkableStack>
        <LimitCard limit={visibleLimit} draftText={text} onSelectMode={selectMode} />
      </ShrinkableStack>
    );
  }
  return (
    <View style={styles.composer}>
      <ShrinkableStack>
        {error !== null && (
          <Banner
            isAnnounced
            message={`Not sent. ${getErrorMessage(error)}`}
            action={
              isOnline && status === 'idle' ? { label: 'Retry', onPress: sendDraft } : undefined
            }
          />
        )}
        {edit && <EditNotice hasPhoto={!photo && hasPhoto} onCancel={cancelEdit} />}
        {mode === 'image' && <ImagesUnavailableNotice />}
        {hasUnusablePhoto && (
          <Banner
            tone="warning"
            message="Image mode can't use a photo. Choose another mode for it."
          />
        )}
        {photo && <ComposerPhoto photo={photo} onRemove={photoInput.removePhoto} />}
        {mode === 'translate' && (
          <TargetLanguageChip
            code={targetLanguage}
            recentCodes={recentCodes}
            onSelect={selectLanguage}
          />
        )}
        {mode === 'math' && <SymbolRow onInsert={insertText} />}
      </ShrinkableStack>
      <ModeChips selectedMode={mode} onSelect={selectMode} />
      <ComposerField
        ref={inputRef}
        value={text}
        placeholder={MODES[mode].placeholder}
        // Autocorrection would turn variables into words.
        autoCorrect={mode !== 'math'}
        autoCapitalize={mode === 'math' ? 'none' : 'sentences'}
        counter={<LengthCounter length={length} maxLength={MAX_QUESTION_LENGTH} />}
        leadingButton={
          <IconButton
            icon={Camera}
            label="Add photo"
            isDisabled={mode === 'image' || status === 'sending'}
            onPress={photoInput.openSourceSheet}
          />
        }
        trailingButtons={
          <>
            <VoiceButton onTranscript={appendTranscript} isDisabled={!isOnline} />
            <SendButton
              status={status}
              canSend={canSend}
              onSend={sendDraft}
              onStop={() => conversation.stopAnswer().catch(showErrorToast)}
            />
          </>
        }
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { flexShrink: 1, gap: spacing.xs },
});
