import Copy from 'lucide-react-native/icons/copy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import TextSelect from 'lucide-react-native/icons/square-dashed-text';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasContent, useIsOnline, type Message } from '../../api';
import { IconButton, spacing } from '../../design';
import type { Question } from '../messages/question';
import type { ThreadActionHandler } from './threadActions';

interface AnswerActionsProps {
  answer: Message;
  /** The question, if it can still be asked again. */
  replaceableQuestion: Question | null;
  onAction: ThreadActionHandler;
}

/** The buttons below an answer that has ended. */
export function AnswerActions({ answer, replaceableQuestion, onAction }: AnswerActionsProps) {
  const isOnline = useIsOnline();
  const hasText = answer.text !== '';
  // A failed answer has Retry, which is not counted again.
  const question = answer.status === 'failed' ? null : replaceableQuestion;
  if (!hasContent(answer) && !question) {
    return null;
  }
  return (
    <View style={styles.actions}>
      {hasText && (
        <ActionButton icon={Copy} label="Copy" onPress={() => onAction({ type: 'copy', answer })} />
      )}
      {hasText && (
        <ActionButton
          icon={TextSelect}
          label="Select text"
          onPress={() => onAction({ type: 'selectText', answer })}
        />
      )}
      {(hasText || answer.attachment) && (
        <ActionButton
          icon={Share}
          label="Share"
          onPress={() => onAction({ type: 'share', answer })}
        />
      )}
      {hasContent(answer) && (
        <ActionButton
          icon={ThumbsDown}
          label={answer.hasFeedback ? 'Thumbs down, sent' : 'Thumbs down'}
          color={answer.hasFeedback ? 'accent' : 'textSubtle'}
          isFilled={answer.hasFeedback}
          isDisabled={!isOnline}
          onPress={() => onAction({ type: 'dislike', answer })}
        />
      )}
      {question && (
        <ActionButton
          icon={RotateCw}
          label="Regenerate"
          isDisabled={!isOnline}
          onPress={() => onAction({ type: 'regenerate', question })}
        />
      )}
    </View>
  );
}

function ActionButton(props: ComponentProps<typeof IconButton>) {
  return <IconButton color="textSubtle" iconSize={18} {...props} />;
}

const styles = StyleSheet.create({
  // The negative margins align the icons, not their touch targets, with the answer.
  actions: { flexDirection: 'row', marginStart: -spacing.md, marginVertical: -spacing.sm },
});
