export type AdPlacement = 'list' | 'thread';

export interface Ad {
  text: string;
  actionLabel: string;
}

export type AdResult = { status: 'loaded'; ad: Ad } | { status: 'failed' };

export interface AdSlot {
  loadAd(placement: AdPlacement): Promise<AdResult>;
}
