import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';

import type { Message } from '../../api';
import { useToast } from '../../design';
import { useShareImage } from '../../images';
import { PracticeSheet } from '../../math';
import { useServices } from '../../services';
import { FeedbackSheet } from '../feedback/FeedbackSheet';
import { useFeedback } from '../feedback/useFeedback';
import { getPlainText } from '../messages/answerText';
import type { Question } from '../messages/question';
import type { Conversation } from '../useConversation';
import { SelectTextSheet } from './SelectTextSheet';
import type { ThreadAction, ThreadActionHandler } from './threadActions';

type OpenSheet = { type: 'selectText' | 'dislike' | 'practice'; answer: Message };

/** Runs the rows' actions. Render the returned `sheets` once. */
export function useThreadActions(conversation: Conversation, onEdit: (question: Question) => void) {
  const { clipboard, share } = useServices();
  const { showToast, showErrorToast } = useToast();
  const shareImage = useShareImage();
  const { recordThumbsDown } = useFeedback();
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);

  async function runAction(action: ThreadAction) {
    switch (action.type) {
      case 'copy':
        await clipboard.copyText(getPlainText(action.answer));
        return showToast('Copied');
      case 'share':
        return action.answer.attachment
          ? shareImage(action.answer.attachment)
          : share.shareText(getPlainText(action.answer));
      case 'dislike':
        setOpenSheet({ type: action.type, answer: action.answer });
        return recordThumbsDown(action.answer);
      case 'selectText':
      case 'practice':
        return setOpenSheet({ type: action.type, answer: action.answer });
      case 'retry':
        return conversation.retryAnswer(action.answer);
      case 'regenerate':
      case 'continue':
        return conversation.sendQuestion({
          ...action.question,
          id: createUuid(),
          replacesQuestionId: action.question.id,
          isContinuation: action.type === 'continue',
        });
      case 'edit':
        return onEdit(action.question);
      case 'explainStep':
        return conversation.sendQuestion({
          id: createUuid(),
          mode: 'ask',
          text: `Explain step ${action.stepNumber}: ${action.stepText}`,
          targetLanguage: null,
          attachment: null,
          isVoiceNote: false,
          replacesQuestionId: null,
        });
    }
  }

  const latestRunAction = useRef(runAction);
  useLayoutEffect(() => {
    latestRunAction.current = runAction;
  });
  const handleAction: ThreadActionHandler = useCallback(
    action => void latestRunAction.current(action).catch(showErrorToast),
    [showErrorToast]
  );

  const getAnswer = (type: OpenSheet['type']) =>
    openSheet?.type === type ? openSheet.answer : null;
  const closeSheet = () => setOpenSheet(null);
  const sheets = (
    <>
      <SelectTextSheet answer={getAnswer('selectText')} onDismiss={closeSheet} />
      <FeedbackSheet answer={getAnswer('dislike')} onDismiss={closeSheet} />
      <PracticeSheet messageId={getAnswer('practice')?.id ?? null} onDismiss={closeSheet} />
    </>
  );
  return { handleAction, sheets };
}
