export type AdPlacement = 'list' | 'thread';

interface Ad {
  text: string;
  actionLabel: string;
}

type AdResult = { status: 'loaded'; ad: Ad } | { status: 'failed' };

export interface AdSlot {
  loadAd(placement: AdPlacement): Promise<AdResult>;
}
