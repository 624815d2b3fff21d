import { Screen, ScreenHeader } from '../design';

export function ImageViewerScreen() {
  return <Screen header={<ScreenHeader title="Image" />} />;
}
