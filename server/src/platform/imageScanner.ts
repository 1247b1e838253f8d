import type {WordCheck} from './words/wordCheck';

export const verdicts = ['approve', 'reject', 'unsure'] as const;

/**
 * `sexual`: it may show sexual content. `word` and `host`: its text or a QR
 * code holds a listed word or link. `unread`: it has too much text to read in time.
 */
export const causes = ['sexual', 'word', 'host', 'unread'] as const;

/** A part of a picture, in fractions of its width and height. */
export interface Area {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** One reason why an image was not approved. */
export interface Finding {
  cause: (typeof causes)[number];
  /** The listed word or host. No other text of the picture is kept. */
  match?: string;
  /** Left out for the whole picture. */
  area?: Area;
}

export interface Scan {
  verdict: (typeof verdicts)[number];
  /** These three are recorded with the image, and shown to moderators. */
  model?: string;
  scores?: Record<string, number>;
  findings?: Finding[];
}

export interface ImageToScan {
  /** The JPEG that will be served. */
  bytes: Buffer;
  fileName: string;
  /** For what the picture says. It knows the operator's words too. */
  wordCheck: WordCheck;
  /** Aborts at the deadline; an answer after that is ignored. */
  signal: AbortSignal;
}

export interface ImageScanner {
  scan(image: ImageToScan): Promise<Scan>;
  /** How long one scan may take: under a minute, and 20 seconds if left out. */
  deadlineMs?: number;
  /** How many images it is given at once: two if left out. */
  concurrency?: number;
}
