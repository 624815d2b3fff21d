export { ChatActions, useChatActions } from './ChatActions';
export { ChatHistory } from './ChatHistory';
export { ChatSearchResults } from './ChatSearchResults';
export { DeleteChatDialog } from './DeleteChatDialog';
export { MODE_ICONS } from './modeIcons';
export { RenameChatDialog } from './RenameChatDialog';
export { useChat, useRecordQuestion } from './useChat';
export { useChatList } from './useChatList';
export { MAX_QUERY_LENGTH } from './useChatSearch';
