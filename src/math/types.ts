import type { Message, Schemas } from '../api';

export type Graph = Schemas['Graph'];
export type LineVerdict = Schemas['LineVerdict'];
export type StepCorrection = Schemas['StepCorrection'];

export type MathMessage = Pick<
  Message,
  'id' | 'mode' | 'text' | 'status' | 'solution' | 'isVerified' | 'isTruncated' | 'stepCorrections'
>;
