// Traced pixel by pixel, since the server's sharp refuses to render SVG.
import {keysOf} from '@hitoase/contract/keysOf';
import sharp, {type Sharp} from 'sharp';

type Triple = [number, number, number];

const looks = {
  futsal: {
    floor: 0x2b9a58,
    sky: 0x5ab0f0,
    haze: 0xe2f2fb,
    ball: 0xffffff,
    seam: 0x232529,
  },
  basketball: {
    floor: 0xd99a55,
    sky: 0x5454a9,
    haze: 0xffc79a,
    ball: 0xee7424,
    seam: 0x35190c,
  },
  tennis: {
    floor: 0x3874bd,
    sky: 0x7cc4f4,
    haze: 0xf1f8fb,
    ball: 0xd6ee4a,
    seam: 0xffffff,
  },
  volleyball: {
    floor: 0xcf5f4a,
    sky: 0x3f7fc4,
    haze: 0xfde9cf,
    ball: 0xfed54a,
    seam: 0x23469f,
  },
};
export type DrawnSport = keyof typeof looks;
export const drawnSports = keysOf(looks);
type Look = (typeof looks)[DrawnSport];

const [WIDTH, HEIGHT] = [1200, 800];
export const AROUND_BALL = {left: 456, top: 208, width: 480, height: 480};

// From here on, lengths are in picture heights, and x counts from the middle.
const HORIZON = 0.3;
const BALL = {x: 0.12, y: 0.56, radius: 0.17};
/** The rotation of the court and the ball's seams, in radians. */
const TURN = 0.5;

function mix(from: number, to: number, amount: number): number {
  const share = Math.min(1, Math.max(0, amount));
  let colour = 0;
  for (let unit = 1; unit <= 0x10000; unit *= 256) {
    const start = Math.floor(from / unit) % 256;
    const end = Math.floor(to / unit) % 256;
    colour += Math.round(start + (end - start) * share) * unit;
  }
  return colour;
}

function skyAt(look: Look, x: number, y: number): number {
  const along = x * 14;
  const treetops =
    0.04 +
    0.025 * Math.abs(Math.sin(along)) +
    0.02 * Math.abs(Math.sin(along * 2.3));
  const sky = mix(look.sky, look.haze, y / HORIZON);
  return mix(
    sky,
    mix(0x1a5a37, look.haze, 0.3),
    (y - HORIZON + treetops) * HEIGHT,
  );
}

function floorAt(look: Look, x: number, y: number): number {
  const depth = 1 / (y - HORIZON + 0.06);
  const u = x * depth * Math.cos(TURN) - (depth - 3) * Math.sin(TURN);
  const v = x * depth * Math.sin(TURN) + (depth - 3) * Math.cos(TURN);
  const toLine = Math.min(
    Math.abs(v),
    Math.abs(Math.sqrt(u * u + v * v) - 1.3),
    Math.abs(Math.max(Math.abs(u), Math.abs(v)) - 5),
  );
  const striped = mix(look.floor, 0, Math.sin(v * 4) > 0 ? 0.07 : 0);
  const lined = mix(striped, 0xf4f4f5, ((0.03 - toLine) * HEIGHT) / depth ** 2);
  const shadow = (x - BALL.x - 0.06) ** 2 + 14 * (y - BALL.y - 0.16) ** 2;
  return mix(mix(lined, 0, 0.55 - shadow * 11), look.haze, depth / 45);
}

const GOLDEN = (1 + Math.sqrt(5)) / 2;

/** A football's twelve patches sit at the corners of an icosahedron. */
function toPatch(...[x, y, z]: Triple): number {
  const [nearest = 0, next = 0] = [1, -1]
    .flatMap(side => [
      side * x + GOLDEN * y,
      side * y + GOLDEN * z,
      side * z + GOLDEN * x,
    ])
    .map(Math.abs)
    .sort((a, b) => b - a);
  return 0.42 - (nearest - next);
}

function ballAt(look: Look, [x, y, z]: Triple): number {
  const across = x * Math.cos(TURN) + y * Math.sin(TURN);
  const down = y * Math.cos(TURN) - x * Math.sin(TURN);
  const toSeam =
    look === looks.futsal
      ? toPatch(across, down, z)
      : Math.abs(Math.abs(across + 0.25 * z) - 0.75 + 0.4 * z);
  const skin = mix(look.ball, look.seam, (0.035 - toSeam) * 90);
  return mix(skin, 0, 0.42 + 0.22 * x + 0.28 * y - 0.35 * z);
}

function colourAt(look: Look, x: number, y: number): number {
  const behind = (y < HORIZON ? skyAt : floorAt)(look, x, y);
  const dx = (x - BALL.x) / BALL.radius;
  const dy = (y - BALL.y) / BALL.radius;
  const inside = 1 - dx * dx - dy * dy;
  return inside > 0
    ? mix(behind, ballAt(look, [dx, dy, Math.sqrt(inside)]), inside * 60)
    : behind;
}

/** A ball on a court, under a row of trees. */
export function drawCourt(sport: DrawnSport): Sharp {
  const pixels = Buffer.alloc(WIDTH * HEIGHT * 3);
  for (let at = 0; at < WIDTH * HEIGHT; at++) {
    const x = ((at % WIDTH) - WIDTH / 2) / HEIGHT;
    const y = Math.floor(at / WIDTH) / HEIGHT;
    pixels.writeUIntBE(colourAt(looks[sport], x, y), at * 3, 3);
  }
  return sharp(pixels, {raw: {width: WIDTH, height: HEIGHT, channels: 3}}).jpeg(
    {quality: 90},
  );
}
