import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { queryKeys, useApi, useIsOnline, type Message } from '../../api';
import { useRecordQuestion } from '../../history';
import { storeMessage } from '../messages/messageCache';
import { getEndAnnouncement } from './announcement';
import { AnswerStream } from './AnswerStream';

/** An AnswerStream that writes to the query cache and follows the network and the foreground. */
export function useAnswerStream(): AnswerStream {
  const api = useApi();
  const queryClient = useQueryClient();
  const recordQuestion = useRecordQuestion();
  const isOnline = useIsOnline();

  const [stream] = useState(() => {
    function storeAnswer(answer: Message) {
      storeMessage(queryClient, answer);
      // This also cancels a running refetch, whose response may predate `answer`.
      void queryClient.invalidateQueries({ queryKey: queryKeys.messages(answer.chatId) });
      void queryClient.invalidateQueries({ queryKey: queryKeys.usage });
    }
    return new AnswerStream(api, {
      onAccepted(question, answer) {
        storeMessage(queryClient, question);
        storeAnswer(answer);
        recordQuestion(question);
      },
      onEnd(answer) {
        storeAnswer(answer);
        void queryClient.invalidateQueries({ queryKey: queryKeys.allChats });
        AccessibilityInfo.announceForAccessibility(getEndAnnouncement(answer));
      },
    });
  });

  useEffect(() => {
    if (!isOnline) {
      return;
    }
    stream.resume();
    const unsubscribe = focusManager.subscribe(isFocused => isFocused && stream.resume());
    return () => {
      unsubscribe();
      stream.pause();
    };
  }, [stream, isOnline]);

  return stream;
}
