import {tiles, type grounds} from '@hitoase/contract/colours';
import type {Sport} from '@hitoase/contract/sports';
import badminton from '@iconify-icons/mdi/badminton';
import baseball from '@iconify-icons/mdi/baseball';
import bat from '@iconify-icons/mdi/baseball-bat';
import basketball from '@iconify-icons/mdi/basketball';
import bike from '@iconify-icons/mdi/bike';
import carabiner from '@iconify-icons/mdi/carabiner';
import golf from '@iconify-icons/mdi/golf';
import handball from '@iconify-icons/mdi/handball';
import hiking from '@iconify-icons/mdi/hiking';
import dancer from '@iconify-icons/mdi/human-female-dance';
import paddle from '@iconify-icons/mdi/racquetball';
import rugby from '@iconify-icons/mdi/rugby';
import run from '@iconify-icons/mdi/run';
import soccer from '@iconify-icons/mdi/soccer';
import soccerField from '@iconify-icons/mdi/soccer-field';
import swim from '@iconify-icons/mdi/swim';
import tableTennis from '@iconify-icons/mdi/table-tennis';
import tennis from '@iconify-icons/mdi/tennis';
import volleyball from '@iconify-icons/mdi/volleyball';
import whistle from '@iconify-icons/mdi/whistle-outline';
import yoga from '@iconify-icons/mdi/yoga';
import type {markings} from './markings';

interface SportLook {
  /** The inside of a 24 by 24 SVG. */
  icon: string;
  tile: string;
  ground: keyof typeof grounds;
  marking: keyof typeof markings;
}

const look = (
  {body}: {body: string},
  tile: keyof typeof tiles,
  ground: SportLook['ground'],
  marking: SportLook['marking'],
): SportLook => ({icon: body, tile: tiles[tile], ground, marking});

export const sportLooks: Record<Sport, SportLook> = {
  futsal: look(soccer, 'lime', 'turf', 'pitch'),
  soccer: look(soccerField, 'mint', 'turf', 'pitch'),
  basketball: look(basketball, 'orange', 'wood', 'hoops'),
  volleyball: look(volleyball, 'yellow', 'wood', 'net'),
  badminton: look(badminton, 'sky', 'hard', 'net'),
  tennis: look(tennis, 'mint', 'hard', 'net'),
  'table-tennis': look(tableTennis, 'violet', 'dusk', 'table'),
  baseball: look(baseball, 'lilac', 'clay', 'diamond'),
  softball: look(bat, 'yellow', 'clay', 'diamond'),
  running: look(run, 'pink', 'clay', 'track'),
  cycling: look(bike, 'sky', 'hard', 'track'),
  hiking: look(hiking, 'mint', 'turf', 'contours'),
  golf: look(golf, 'lime', 'turf', 'contours'),
  swimming: look(swim, 'sky', 'water', 'lanes'),
  bouldering: look(carabiner, 'orange', 'clay', 'contours'),
  yoga: look(yoga, 'lilac', 'dusk', 'ripples'),
  dance: look(dancer, 'pink', 'dusk', 'ripples'),
  rugby: look(rugby, 'orange', 'turf', 'lanes'),
  handball: look(handball, 'violet', 'hard', 'pitch'),
  pickleball: look(paddle, 'yellow', 'water', 'net'),
  other: look(whistle, 'violet', 'dusk', 'track'),
};
