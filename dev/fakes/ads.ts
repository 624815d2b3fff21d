import { placeholderAdSlot } from '../../src/ads/placeholderAdSlot';
import type { AdSlot } from '../../src/services';

/** Serves the placeholder ad, or fails to load while `isFailing` returns true. */
export function createFakeAdSlot(isFailing: () => boolean = () => false): AdSlot {
  return {
    loadAd: async placement =>
      isFailing() ? { status: 'failed' } : placeholderAdSlot.loadAd(placement),
  };
}
