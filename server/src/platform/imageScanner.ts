export const verdicts = ['approve', 'reject', 'unsure'] as const;

export interface Scan {
  verdict: (typeof verdicts)[number];
  /** Recorded with the image, and shown to moderators. */
  model?: string;
  scores?: Record<string, number>;
}

export interface ImageToScan {
  /** The JPEG that will be served. */
  bytes: Buffer;
  fileName: string;
  /** Aborts at the deadline; an answer after that is ignored. */
  signal: AbortSignal;
}

export interface ImageScanner {
  scan(image: ImageToScan): Promise<Scan>;
  /** How long one scan may take: under a minute, and 20 seconds if left out. */
  deadlineMs?: number;
}
