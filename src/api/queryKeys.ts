/** The first element of a key is the resource that a change notification names. */
export const queryKeys = {
  user: ['account', 'user'],
  subscription: ['account', 'subscription'],
  entitlement: ['account', 'entitlement'],
  billingPlans: ['billingPlans'],
  ad: (placement: string) => ['ad', placement] as const,
  usage: ['usage'],
  /** The prefix of the list, each chat and each search. */
  allChats: ['chats'],
  /** Holds `InfiniteData<ChatPage>`. */
  chatList: ['chats', 'list'],
  /** Holds `Chat[]`. It is never fetched. */
  offlineChats: ['offlineChats'],
  chat: (chatId: string) => ['chats', 'detail', chatId] as const,
  chatSearch: (query: string) => ['chats', 'titleSearch', query] as const,
  messageSearch: (query: string) => ['chats', 'messageSearch', query] as const,
  /** Holds `InfiniteData<MessagePage>`. */
  messages: (chatId: string) => ['messages', chatId] as const,
  practiceProblem: (messageId: string) => ['practice', messageId] as const,
  recentLanguages: ['recentLanguages'],
  help: ['help'],
  mediaAvailability: ['media', 'availability'],
  attachmentFile: (attachmentId: string) => ['media', 'file', attachmentId] as const,
  photoUpload: (fileName: string) => ['media', 'upload', fileName] as const,
  photoUploadProgress: (fileName: string) => ['media', 'uploadProgress', fileName] as const,
} as const;

/** Queries under these prefixes are stored on the device for offline reading. */
export const PERSISTED_KEY_PREFIXES = [
  queryKeys.user,
  queryKeys.subscription,
  queryKeys.usage,
  queryKeys.chatList,
  queryKeys.offlineChats,
  ['chats', 'detail'],
  ['messages'],
  queryKeys.help,
];
