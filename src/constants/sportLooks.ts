import {tiles} from '@hitoase/contract/colours';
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

interface SportLook {
  /** The inside of a 24 by 24 SVG. */
  icon: string;
  tile: string;
}

const look = ({body}: {body: string}, tile: keyof typeof tiles): SportLook => ({
  icon: body,
  tile: tiles[tile],
});

export const sportLooks: Record<Sport, SportLook> = {
  futsal: look(soccer, 'lime'),
  soccer: look(soccerField, 'mint'),
  basketball: look(basketball, 'orange'),
  volleyball: look(volleyball, 'yellow'),
  badminton: look(badminton, 'sky'),
  tennis: look(tennis, 'mint'),
  'table-tennis': look(tableTennis, 'violet'),
  baseball: look(baseball, 'lilac'),
  softball: look(bat, 'yellow'),
  running: look(run, 'pink'),
  cycling: look(bike, 'sky'),
  hiking: look(hiking, 'mint'),
  golf: look(golf, 'lime'),
  swimming: look(swim, 'sky'),
  bouldering: look(carabiner, 'orange'),
  yoga: look(yoga, 'lilac'),
  dance: look(dancer, 'pink'),
  rugby: look(rugby, 'orange'),
  handball: look(handball, 'violet'),
  pickleball: look(paddle, 'yellow'),
  other: look(whistle, 'violet'),
};
