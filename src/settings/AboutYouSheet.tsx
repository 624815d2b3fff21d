import { useState } from 'react';
import { countGraphemes } from 'unicode-segmenter/grapheme';

import { getErrorMessage } from '../api';
import { useUser } from '../auth';
import { Banner, Button, ConfirmDialog, Sheet, Text, TextField, useToast } from '../design';
import { useUpdateAccount } from './useUpdateAccount';

const MAX_LENGTH = 300;

interface AboutYouSheetProps {
  isVisible: boolean;
  onDismiss(): void;
}

export function AboutYouSheet({ isVisible, onDismiss }: AboutYouSheetProps) {
  const { aboutText } = useUser();
  const { showToast } = useToast();
  const { mutate, isPending, error, reset } = useUpdateAccount();
  const [draft, setDraft] = useState<string | null>(null);
  const [isDiscardVisible, setIsDiscardVisible] = useState(false);
  const text = (draft ?? aboutText).trim();
  const length = countGraphemes(text);
  const isTooLong = length > MAX_LENGTH;

  function closeSheet() {
    setIsDiscardVisible(false);
    setDraft(null);
    reset();
    onDismiss();
  }

  function saveText() {
    mutate(
      { aboutText: text },
      {
        onSuccess() {
          closeSheet();
          showToast('Saved');
        },
      }
    );
  }

  return (
    <Sheet
      title="About you"
      isVisible={isVisible}
      onDismiss={text === aboutText ? closeSheet : () => setIsDiscardVisible(true)}
      footer={
        <Button label="Save" isLoading={isPending} isDisabled={isTooLong} onPress={saveText} />
      }
    >
      <Text variant="row" color="textMuted">
        Lemma fits its answers to what you write here. It's sent to the AI model with your
        questions.
      </Text>
      <TextField
        label="What should Lemma know?"
        placeholder="I'm a first-year nursing student. I like worked examples and metric units."
        multiline
        value={draft ?? aboutText}
        onChangeText={setDraft}
        hint={`${length}/${MAX_LENGTH}`}
        error={isTooLong ? `${length}/${MAX_LENGTH}. Shorten it to save.` : undefined}
      />
      {error && <Banner isAnnounced message={getErrorMessage(error)} />}
      <ConfirmDialog
        isVisible={isDiscardVisible}
        onDismiss={() => setIsDiscardVisible(false)}
        title="Discard your changes?"
        message="What you wrote hasn't been saved."
        cancelLabel="Keep editing"
        confirmLabel="Discard"
        onConfirm={closeSheet}
      />
    </Sheet>
  );
}
