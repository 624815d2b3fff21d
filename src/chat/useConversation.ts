import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { ApiError, hasErrorCode, isInProgress, queryKeys, useApi, type Message } from '../api';
import { usePhotoUploads } from '../photo';
import { storeMessage } from './messages/messageCache';
import type { Question } from './messages/question';
import { useMessages } from './messages/useMessages';
import { useAnswerStream } from './streaming/useAnswerStream';

export type Conversation = ReturnType<typeof useConversation>;
/** `sending` lasts until the server accepts a request, and `answering` until its answer ends. */
export type ConversationStatus = 'idle' | 'sending' | 'answering';

/** A chat's messages, and the requests that start and stop its answers. */
export function useConversation(chatId: string, isCreated: boolean) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { resolveAttachmentId, discardPhoto } = usePhotoUploads();
  const history = useMessages(chatId, isCreated);
  const stream = useAnswerStream();
  const [request, setRequest] = useState<{ question: Question | null } | null>(null);
  // A second press can arrive before the render that shows the first.
  const isRequestRunning = useRef(false);

  const answerInProgress = history.messages.find(isInProgress);
  const status: ConversationStatus = request ? 'sending' : answerInProgress ? 'answering' : 'idle';

  useEffect(() => {
    if (answerInProgress && !request) {
      stream.attach(answerInProgress);
    }
  }, [stream, answerInProgress, request]);

  async function runRequest(question: Question | null, send: () => Promise<void>) {
    if (isRequestRunning.current || answerInProgress) {
      throw new ApiError('answer_in_progress');
    }
    isRequestRunning.current = true;
    setRequest({ question });
    try {
      await send();
    } catch (error) {
      // The chat may have changed elsewhere, or only the response may have been lost.
      void queryClient.invalidateQueries({ queryKey: queryKeys.messages(chatId) });
      if (hasErrorCode(error, 'quota_exceeded')) {
        await queryClient.invalidateQueries({ queryKey: queryKeys.usage });
      }
      throw error;
    } finally {
      isRequestRunning.current = false;
      setRequest(null);
    }
  }

  function postQuestion(question: Question, attachmentId: string | undefined) {
    const { id, mode, text, targetLanguage, isVoiceNote, replacesQuestionId } = question;
    const params = { path: { chat_id: chatId } };
    const body = {
      id,
      mode,
      text,
      targetLanguage,
      attachmentId,
      isVoiceNote,
      replacesQuestionId,
      isContinuation: question.isContinuation,
      startsChat: !isCreated,
    };
    return stream.start(options =>
      api.stream('post', '/chats/{chat_id}/messages', { ...options, params, body })
    );
  }

  async function uploadAndPostQuestion(question: Question) {
    const { photo, attachment } = question;
    if (!photo) {
      return postQuestion(question, attachment?.id);
    }
    try {
      await postQuestion(question, await resolveAttachmentId(photo));
    } catch (error) {
      if (!hasErrorCode(error, 'attachment_not_found')) {
        throw error;
      }
      await postQuestion(question, await resolveAttachmentId(photo, { isPurged: true }));
    }
    discardPhoto(photo);
  }

  /** Resolves when the server has stored and counted `question`. */
  function sendQuestion(question: Question) {
    return runRequest(question, () => uploadAndPostQuestion(question));
  }

  function retryAnswer({ id }: Message) {
    const params = { path: { message_id: id } };
    return runRequest(null, () =>
      stream.start(options =>
        api.stream('post', '/messages/{message_id}/retry', { ...options, params })
      )
    );
  }

  async function stopAnswer() {
    if (answerInProgress) {
      const params = { path: { message_id: answerInProgress.id } };
      storeMessage(queryClient, await api.post('/messages/{message_id}/stop', { params }));
    }
  }

  return {
    chatId,
    history,
    stream,
    status,
    pendingQuestion: request?.question ?? null,
    sendQuestion,
    retryAnswer,
    stopAnswer,
  };
}
