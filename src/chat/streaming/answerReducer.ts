import type { AnswerEvent, Message } from '../../api';

/** Returns `answer` as it is after one event of its stream. */
export function applyAnswerEvent(answer: Message, event: AnswerEvent): Message {
  switch (event.type) {
    case 'accepted':
      return event.answer;
    case 'transcription':
      return { ...answer, status: 'streaming', photoTranscription: event.text };
    case 'solution':
      return { ...answer, status: 'streaming', solution: event };
    case 'delta':
      return { ...answer, status: 'streaming', text: answer.text + event.text };
    case 'replace':
      return { ...answer, status: 'streaming', text: event.text };
    case 'end':
      return event.message;
    default:
      // A newer server can send an event that this build does not know.
      return answer;
  }
}
