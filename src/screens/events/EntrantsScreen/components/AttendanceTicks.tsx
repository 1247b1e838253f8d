import {ticks, type Attendance, type Tick} from '@hitoase/contract/attendance';
import type {Entrant, EventDetail} from '@hitoase/contract/events';
import {clsx} from 'clsx';
import Record from 'iconsax-react-nativejs/dist/esm/Record';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon} from '../../../../components/Icon';
import {Touchable} from '../../../../components/Touchable';
import {Typography} from '../../../../components/Typography';
import {useSetTick} from '../../../../hooks/events/useAttendance';
import {useOnline} from '../../../../store/connection';

interface Props {
  event: EventDetail;
  entrant: Entrant;
  attendance: Attendance;
}

/** Nobody pays for a free event. */
export const ticksOf = ({feeYen}: EventDetail): Tick[] =>
  ticks.filter(tick => tick === 'came' || feeYen);

function TickBox({
  event,
  entrant,
  attendance,
  tick,
}: Props & {tick: Tick}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'attendance'});
  const online = useOnline();
  const {run, pending} = useSetTick(event.id, entrant.id, tick);
  const on = attendance[tick].includes(entrant.id);
  const tone = on ? 'on-tile' : 'soft';
  return (
    <Touchable
      role="checkbox"
      aria-checked={on}
      aria-label={t('tick', {name: entrant.nickname, tick: t(tick)})}
      disabled={!online || pending}
      onPress={() => run(!on)}
      className={clsx(
        'my-1 min-h-11 min-w-14 items-center justify-center rounded-2xl px-2 pt-1',
        on ? 'bg-accent' : 'bg-raised',
        (!online || pending) && 'opacity-40',
      )}>
      <Icon glyph={on ? TickCircle : Record} tone={tone} size={18} />
      <Typography variant="tag" tone={tone}>
        {t(tick)}
      </Typography>
    </Touchable>
  );
}

export const AttendanceTicks = (props: Props): ReactNode =>
  ticksOf(props.event).map(tick => (
    // The list recycles its rows, and a pending tick must stay with its person.
    <TickBox key={`${props.entrant.id}:${tick}`} {...props} tick={tick} />
  ));
