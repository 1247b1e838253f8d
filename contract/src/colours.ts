// The palette of the app, the console and the public pages, named by role.
const fixed = {
  accent: '#bcdc64',
  glow: '#7676ee',
  /** Text and icons on the accent fill and on tiles. */
  'on-tile': '#16181b',
  /** Text and lines on photos, drawn covers and the scrim. */
  'on-cover': '#ffffff',
  scrim: '#16181bcc',
  shadow: '#0000002e',
  'ring-low': '#37c976',
  'ring-high': '#ff9134',
  'ring-full': '#fd504f',
};

const light = {
  ...fixed,
  page: '#f4f4f5',
  card: '#ffffff',
  raised: '#e4e4e8',
  'accent-soft': '#eaf4cf',
  line: '#e4e4e8',
  rim: '#ffffff',
  outline: '#85878b',
  ink: '#16181b',
  'on-ink': '#ffffff',
  soft: '#55575c',
  'accent-text': '#51661a',
  price: '#5454a9',
  success: '#1e6f41',
  warning: '#8c501d',
  error: '#b43938',
  info: '#26647f',
};

export type Palette = typeof light;
export type ColourRole = keyof Palette;

const dark: Palette = {
  ...fixed,
  page: '#16181b',
  card: '#232529',
  raised: '#2f3238',
  'accent-soft': '#323b1f',
  line: '#33363c',
  rim: '#33363c',
  outline: '#7f8185',
  ink: '#ffffff',
  'on-ink': '#16181b',
  soft: '#aaabad',
  'accent-text': '#c9e483',
  price: '#a3a3f4',
  success: '#5fd491',
  warning: '#ffa75d',
  error: '#fe8a89',
  info: '#7cd3ff',
};

export const palettes = {light, dark};

export const tiles = {
  lime: '#bcdc64',
  violet: '#a3a3f4',
  orange: '#ffb577',
  sky: '#91daff',
  yellow: '#fed376',
  pink: '#ffacbf',
  mint: '#79dba3',
  lilac: '#cbb1db',
};

/** The same tile colour for the same person or team, everywhere. */
export function tileOf(id: string): string {
  const colours = Object.values(tiles);
  return colours[parseInt(id.slice(0, 4), 16) % colours.length] ?? tiles.lime;
}

/** The two ends of each drawn cover's gradient. */
export const grounds = {
  turf: ['#278c54', '#1a5a37'],
  wood: ['#e2812f', '#8c501d'],
  hard: ['#3f7fc4', '#23466f'],
  clay: ['#cf5f4a', '#7e3328'],
  water: ['#2f9cc4', '#1c5872'],
  dusk: ['#5454a9', '#23243a'],
} as const;
