import { Screen, ScreenHeader } from '../design';

export function ChatScreen() {
  return <Screen header={<ScreenHeader title="New chat" />} />;
}
