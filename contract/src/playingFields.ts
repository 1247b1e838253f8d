// The drawn cover of an event, in the app and on a shared link's page.
import type {grounds} from './colours';
import type {Sport} from './sports';

const circle = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

const lap = (r: number): string =>
  `M130 ${120 - r}h140a${r} ${r} 0 0 1 0 ${2 * r}h-140a${r} ${r} 0 0 1 0 ${-2 * r}`;

const COURT = 'M10 20h380v200h-380zM200 20v200';

/** The lines of each kind of playing field, as SVG paths in a 400 by 240 box. */
const markings = {
  pitch: `${COURT}${circle(200, 120, 38)}M10 70a50 50 0 0 1 0 100M390 70a50 50 0 0 0 0 100`,
  hoops: `${COURT}${circle(200, 120, 28)}M10 36h30a84 84 0 0 1 0 168h-30M390 36h-30a84 84 0 0 0 0 168h30M10 96h70v48h-70M390 96h-70v48h70M80 96a24 24 0 0 1 0 48M320 96a24 24 0 0 0 0 48`,
  net: `${COURT}M10 44h380M10 196h380M100 44v152M300 44v152M100 120h200M200 6v228`,
  table: `${COURT}M10 120h380M200 4v232`,
  diamond: `M200 230L20 50M200 230L380 50M130 160l70-70l70 70M85 115a125 125 0 0 1 230 0${circle(200, 160, 12)}`,
  track: `${[48, 68, 88, 108].map(lap).join('')}M270 168v60`,
  lanes: `${COURT}M10 60h380M10 100h380M10 140h380M10 180h380`,
  contours:
    'M190 120c0-24 50-34 64-12s-4 44-30 44s-34-14-34-32zM150 124c-6-54 100-86 138-32s-4 98-62 96s-72-26-76-64zM104 130c-16-86 150-146 220-56s0 152-96 150s-114-38-124-94zM56 136c-24-120 200-206 306-80s2 206-132 204s-160-52-174-124z',
  ripples: [30, 66, 106, 150, 198].map(r => circle(230, 120, r)).join(''),
};

interface PlayingField {
  ground: keyof typeof grounds;
  lines: string;
}

export const playingFields: Record<Sport, PlayingField> = {
  futsal: {ground: 'turf', lines: markings.pitch},
  soccer: {ground: 'turf', lines: markings.pitch},
  basketball: {ground: 'wood', lines: markings.hoops},
  volleyball: {ground: 'wood', lines: markings.net},
  badminton: {ground: 'hard', lines: markings.net},
  tennis: {ground: 'hard', lines: markings.net},
  'table-tennis': {ground: 'dusk', lines: markings.table},
  baseball: {ground: 'clay', lines: markings.diamond},
  softball: {ground: 'clay', lines: markings.diamond},
  running: {ground: 'clay', lines: markings.track},
  cycling: {ground: 'hard', lines: markings.track},
  hiking: {ground: 'turf', lines: markings.contours},
  golf: {ground: 'turf', lines: markings.contours},
  swimming: {ground: 'water', lines: markings.lanes},
  bouldering: {ground: 'clay', lines: markings.contours},
  yoga: {ground: 'dusk', lines: markings.ripples},
  dance: {ground: 'dusk', lines: markings.ripples},
  rugby: {ground: 'turf', lines: markings.lanes},
  handball: {ground: 'hard', lines: markings.pitch},
  pickleball: {ground: 'water', lines: markings.net},
  other: {ground: 'dusk', lines: markings.track},
};
