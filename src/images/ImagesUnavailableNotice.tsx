import ImageOff from 'lucide-react-native/icons/image-off';

import { getErrorCodeMessage } from '../api';
import { Banner } from '../design';
import { useMediaAvailability } from '../media';

/** Renders only when the server has no image model. */
export function ImagesUnavailableNotice() {
  if (useMediaAvailability().isImageAvailable) {
    return null;
  }
  return (
    <Banner tone="neutral" icon={ImageOff} message={getErrorCodeMessage('images_not_available')} />
  );
}
