import {
  boxAround,
  edit,
  toPicture,
  type Box,
  type Picture,
  type Point,
} from '../picture';

/** A line or a column of text, which may be tilted. */
export interface Line {
  centre: Point;
  length: number;
  thickness: number;
  /** In radians, clockwise from level. A column has about a quarter turn. */
  angle: number;
}

/** The detector marks only the core of a line; this restores its margin. */
const GROWTH = 2.3;
const READING_THICKNESS = 64;

export const isColumn = ({angle}: Line): boolean => angle > Math.PI / 4;

/** The rectangle that has the same centre and spread as these points, grown. */
export function lineAround(points: Point[]): Line {
  const mean = (of: (point: Point) => number): number =>
    points.reduce((sum, point) => sum + of(point), 0) / points.length;
  const centre = {x: mean(({x}) => x), y: mean(({y}) => y)};
  const xx = mean(({x}) => (x - centre.x) ** 2);
  const yy = mean(({y}) => (y - centre.y) ** 2);
  const xy = mean(({x, y}) => (x - centre.x) * (y - centre.y));
  const stretch = Math.hypot(xx - yy, 2 * xy);
  const length = Math.sqrt(6 * (xx + yy + stretch));
  const thickness = Math.sqrt(6 * (xx + yy - stretch) + 1);
  const margin = (GROWTH * length * thickness) / (length + thickness);
  // A single letter has no direction.
  const angle = length > 1.5 * thickness ? Math.atan2(2 * xy, xx - yy) / 2 : 0;
  return {
    centre,
    length: length + 1.5 * margin,
    thickness: thickness + margin,
    // Columns run downwards.
    angle: angle < -Math.PI / 4 ? angle + Math.PI : angle,
  };
}

export function boxOf(
  {centre, length, thickness, angle}: Line,
  picture: Picture,
): Box {
  const [cos, sin] = [Math.abs(Math.cos(angle)), Math.abs(Math.sin(angle))];
  const corners = [-0.5, 0.5].map(half => ({
    x: centre.x + half * (length * cos + thickness * sin),
    y: centre.y + half * (length * sin + thickness * cos),
  }));
  return boxAround(corners, picture);
}

/** The line alone and level, at the size that is read best. */
export async function cutOut(picture: Picture, line: Line): Promise<Picture> {
  const box = boxOf(line, picture);
  const scale = READING_THICKNESS / line.thickness;
  const scaled = await toPicture(
    edit(picture)
      .extract(box)
      .resize(Math.ceil(box.width * scale)),
  );
  const [r, g, b] = scaled.data;
  const level = await toPicture(
    edit(scaled).rotate((-line.angle * 180) / Math.PI, {background: {r, g, b}}),
  );
  const middle = {
    centre: {x: level.width / 2, y: level.height / 2},
    length: line.length * scale,
    thickness: READING_THICKNESS,
    angle: 0,
  };
  return toPicture(edit(level).extract(boxOf(middle, level)));
}
