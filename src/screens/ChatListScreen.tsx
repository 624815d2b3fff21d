import { Screen, ScreenHeader } from '../design';

export function ChatListScreen() {
  return <Screen header={<ScreenHeader variant="large" title="Chats" />} />;
}
