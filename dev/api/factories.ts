import { v4 as createUuid } from 'uuid';

import type { Attachment, Chat, Message, Solution, User } from '../../src/api';

export function createUser(fields: Partial<User> = {}): User {
  return {
    id: createUuid(),
    authId: fields.email ? `email:${fields.email}` : `guest:${createUuid()}`,
    email: null,
    isAnonymous: !fields.email,
    plan: 'free',
    answerLanguage: 'en',
    explanationLevel: 'standard',
    aboutText: '',
    previewFeatures: [],
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

export function createChat(fields: Partial<Chat> = {}): Chat {
  const now = new Date().toISOString();
  return {
    id: createUuid(),
    title: 'New chat',
    titleEdited: false,
    preview: '',
    lastMode: null,
    createdAt: now,
    updatedAt: now,
    ...fields,
  };
}

/** A finished answer, unless `fields` says otherwise. */
export function createMessage(fields: Partial<Message> = {}): Message {
  return {
    id: createUuid(),
    chatId: createUuid(),
    turnNumber: 1,
    role: 'assistant',
    mode: 'ask',
    status: 'done',
    text: '',
    errorCode: null,
    targetLanguage: null,
    questionId: null,
    replacesQuestionId: null,
    isContinuation: false,
    attachmentId: fields.attachment?.id ?? null,
    attachment: null,
    photoTranscription: null,
    solution: null,
    stepCorrections: [],
    isVerified: false,
    isTruncated: false,
    isVoiceNote: false,
    hasFeedback: false,
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

/** The solution of 3x − 4 = 11, unless `fields` says otherwise. */
export function createSolution(fields: Partial<Solution> = {}): Solution {
  return {
    problemFormula: '3x - 4 = 11',
    answerFormula: 'x = 5',
    answerText: 'x = 5',
    steps: [
      { reason: 'Add 4 to both sides.', formula: '3x = 15' },
      { reason: 'Divide both sides by 3.', formula: 'x = 5' },
    ],
    verification: 'Substituting the answer makes both sides equal.',
    graph: null,
    lineVerdicts: [],
    hasPractice: true,
    ...fields,
  };
}

/** An uploaded photo, unless `fields` says otherwise. */
export function createAttachment(fields: Partial<Attachment> = {}): Attachment {
  return {
    id: createUuid(),
    kind: 'photo',
    mimeType: 'image/jpeg',
    width: 1600,
    height: 1200,
    durationSec: null,
    sizeBytes: 240_000,
    ...fields,
  };
}
