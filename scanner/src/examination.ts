import type {PredictionType} from 'nsfwjs/core';
import type {Box} from './picture';

export const MODEL = 'MobileNetV2Mid';

export type Scores = Record<PredictionType['className'], number>;

export interface View {
  box: Box;
  scores: Scores;
}

/** A line of text or a QR code. */
export interface Passage {
  box: Box;
  /** What it may say, the surest first. */
  readings: string[];
}

export interface VisualScan {
  whole: View;
  parts: View[];
  codes: Passage[];
}

export interface Transcript {
  /** In reading order. */
  lines: Passage[];
  /** False if the time ran out before the last line. */
  fullyRead: boolean;
}

/** All that the steps found in one picture. */
export type Examination = VisualScan & Transcript;
