import type {Point} from './picture';

/** Each group of marked points that touch one another. */
export function findBlobs(
  {width, height}: {width: number; height: number},
  isMarked: (index: number) => boolean,
): Point[][] {
  const seen = new Uint8Array(width * height);
  const blobs: Point[][] = [];
  let blob: Point[] = [];

  function visit(x: number, y: number): void {
    const index = y * width + x;
    if (x >= 0 && x < width && seen[index] === 0) {
      seen[index] = 1;
      if (isMarked(index)) {
        blob.push({x, y});
      }
    }
  }

  for (let index = 0; index < seen.length; index++) {
    visit(index % width, Math.floor(index / width));
    if (blob.length > 0) {
      // The loop also reaches the points that it adds.
      for (const {x, y} of blob) {
        visit(x - 1, y);
        visit(x + 1, y);
        visit(x, y - 1);
        visit(x, y + 1);
      }
      blobs.push(blob);
      blob = [];
    }
  }
  return blobs;
}
