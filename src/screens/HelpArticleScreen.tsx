import { Screen, ScreenHeader } from '../design';

export function HelpArticleScreen() {
  return <Screen header={<ScreenHeader title="Help" />} />;
}
