import type { Schemas } from '../api';

export type Graph = Schemas['Graph'];
export type LineVerdict = Schemas['LineVerdict'];
export type StepCorrection = Schemas['StepCorrection'];
