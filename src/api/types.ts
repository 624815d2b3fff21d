import type { components } from './schema';

/** Every schema of server/openapi.json, by name. */
export type Schemas = components['schemas'];

export type AnswerEvent = Schemas['AnswerEvent'];
export type Attachment = Schemas['Attachment'];
export type Chat = Schemas['Chat'];
export type ChatPage = Schemas['ChatPage'];
export type ErrorCode = Schemas['ErrorCode'];
export type Message = Schemas['Message'];
export type MessagePage = Schemas['MessagePage'];
export type Mode = Schemas['Mode'];
export type Session = Schemas['Session'];
export type Solution = Schemas['Solution'];
export type Usage = Schemas['Usage'];
export type User = Schemas['User'];
