export { ChatBody } from './ChatBody';
export { useDraftStorage } from './composer/DraftStorage';
export { useDraftStore } from './composer/useDraftStore';
export { ChatHeader } from './header/ChatHeader';
export { ThreadSkeleton } from './thread/ThreadSkeleton';
export { useConversation } from './useConversation';
export { useIsChatDeleted } from './useIsChatDeleted';
