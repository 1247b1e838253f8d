export interface Scan {
  verdict: 'approve' | 'reject' | 'unsure';
}

export interface ImageScanner {
  scan(image: {bytes: Buffer; fileName: string}): Promise<Scan>;
}
