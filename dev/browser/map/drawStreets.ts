// Made-up streets and parks, the same on every visit, so that a close view
// has something to be dragged by. They are a bent grid with pieces left out.
import type {MapColours} from '../../../src/constants/mapColours';
import type {Point} from '../../../src/utils/mercator';

/** The view's centre in the outlines' units, and its size in points. */
export interface Frame extends Point {
  scale: number;
  width: number;
  height: number;
}

const grids = [
  {block: 0.75, kept: 0.74, parks: 0.04, widest: 6},
  {block: 3, kept: 0.86, parks: 0.035, widest: 9},
  {block: 12, kept: 0.8, parks: 0.03, widest: 12},
  {block: 48, kept: 0.85, parks: 0, widest: 14},
];
const SMALLEST_BLOCK = 14;
const FURTHEST_BEND = 22;
const STEPS = [0, 1, 2, 3, 4, 5, 6, 7, 8].map(step => step / 8);

const chance = (x: number, y: number, salt: number): number =>
  Math.abs(Math.sin(x * 12.99 + y * 78.23 + salt) * 43758.55) % 1;

const bend = (along: number, across: number): number =>
  17 * Math.sin(across / 47 + along / 110) +
  2.6 * Math.sin(across / 11 - along / 17) +
  0.22 * Math.sin(across / 1.7 + along / 2.9);

export function drawStreets(
  pen: CanvasRenderingContext2D,
  frame: Frame,
  colours: MapColours,
): void {
  const {scale, width, height} = frame;
  const onScreen = (x: number, y: number): [number, number] => [
    (x + bend(x, y) - frame.x) * scale,
    (y - bend(y, x) - frame.y) * scale,
  ];
  const linesAround = (centre: number, size: number, gap: number): number[] => {
    const reach = Math.ceil((size / 2 / scale + FURTHEST_BEND) / gap) + 1;
    const first = Math.round(centre / gap) - reach;
    return Array.from({length: 2 * reach}, (_, line) => (first + line) * gap);
  };

  const parks = new Path2D();
  const layers = grids
    .filter(({block}) => block * scale >= SMALLEST_BLOCK)
    // Only the two finest grids are drawn: larger blocks would look angular.
    .slice(0, 2)
    .map(grid => {
      const {block} = grid;
      const streets = new Path2D();
      const margin = 2 * block * scale;
      for (const x of linesAround(frame.x, width, block)) {
        for (const y of linesAround(frame.y, height, block)) {
          const [left, top] = onScreen(x, y);
          if (
            Math.abs(left) > width / 2 + margin ||
            Math.abs(top) > height / 2 + margin
          ) {
            continue;
          }
          for (const [dx, dy] of [[block, 0] as const, [0, block] as const]) {
            if (chance(x, y, dx) < grid.kept) {
              streets.moveTo(left, top);
              STEPS.forEach(step =>
                streets.lineTo(...onScreen(x + dx * step, y + dy * step)),
              );
            }
          }
          if (chance(x, y, -block) < grid.parks) {
            parks.moveTo(left, top);
            parks.lineTo(...onScreen(x + block, y));
            parks.lineTo(...onScreen(x + block, y + block));
            parks.lineTo(...onScreen(x, y + block));
          }
        }
      }
      return {streets, ...grid};
    });

  pen.fillStyle = colours.park;
  pen.fill(parks);
  pen.strokeStyle = colours.street;
  for (const {streets, block, widest} of layers) {
    pen.lineWidth = Math.min(widest, Math.sqrt(block * scale) / 2 - 1);
    pen.stroke(streets);
  }
}
