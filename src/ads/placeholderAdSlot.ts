import type { AdSlot } from '../services';

/** The release build's ad slot until a vendor is connected: it advertises Premium. */
export const placeholderAdSlot: AdSlot = {
  loadAd: async () => ({
    status: 'loaded',
    ad: { text: '300 questions a day, no ads', actionLabel: 'See plans' },
  }),
};
