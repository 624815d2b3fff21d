import { ApiError, type Schemas } from '../../../src/api';
import { createAttachment } from '../factories';
import type { InMemoryApi } from '../InMemoryApi';

export function registerMediaRoutes(api: InMemoryApi) {
  const availability: Schemas['MediaAvailability'] = {
    isSpeechAvailable: true,
    isImageAvailable: true,
    imageWidth: 1024,
    imageHeight: 1024,
  };
  /** `transcript` is what every recording says; an empty one stands for silence. */
  const media = { availability, transcript: 'Why does a longer pendulum swing more slowly?' };

  api.route('get', '/media/availability', ({ requireUser }) => {
    requireUser();
    return media.availability;
  });

  api.route('post', '/attachments', ({ request, requireUser }) => {
    requireUser();
    request.onUploadProgress?.(1);
    const attachment = createAttachment();
    api.attachments.set(attachment.id, attachment);
    return attachment;
  });

  api.route('post', '/transcribe', ({ requireUser }) => {
    requireUser();
    if (!media.availability.isSpeechAvailable) {
      throw new ApiError('speech_not_available');
    }
    return { text: media.transcript };
  });

  return media;
}
