import { useQuery } from '@tanstack/react-query';

import { queryKeys, useApi, type Schemas } from '../api';

const STALE_TIME_MS = 5 * 60_000;

/** Until the server answers, everything is offered; it rejects a request that it cannot serve. */
const ASSUMED_AVAILABILITY: Schemas['MediaAvailability'] = {
  isSpeechAvailable: true,
  isImageAvailable: true,
  imageWidth: 1024,
  imageHeight: 1024,
};

export function useMediaAvailability(): Schemas['MediaAvailability'] {
  const api = useApi();
  const { data } = useQuery({
    queryKey: queryKeys.mediaAvailability,
    queryFn: () => api.get('/media/availability'),
    staleTime: STALE_TIME_MS,
  });
  return data ?? ASSUMED_AVAILABILITY;
}
