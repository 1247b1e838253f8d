import type {EventSummary} from '@hitoase/contract/events';
import {chosenEnd, endOfStartDay} from '@hitoase/contract/tournaments';
import type {ReactNode} from 'react';
import {runsPastMidnight} from '../../../translations/formats';
import {useDates} from '../../hooks/useDates';
import {Typography} from '../Typography';

/** An event past midnight is listed under several days, so it names its own. */
export function EventHours({
  event,
  dated,
}: {
  event: EventSummary;
  dated?: boolean;
}): ReactNode {
  const {format} = useDates();
  const {isTournament, matchDayStartsAt} = event;
  const startsAt = matchDayStartsAt ?? event.startsAt;
  const endsAt = matchDayStartsAt ? endOfStartDay(startsAt) : event.endsAt;
  const overnight = runsPastMidnight({startsAt, endsAt});
  const word = (moment: string): string =>
    (overnight ? `${format(moment, 'monthDayOnly')} ` : '') +
    format(moment, 'time');
  const openEnded = isTournament && !chosenEnd({startsAt, endsAt});
  return (
    <Typography variant="tag" tone="soft">
      {dated ? format(startsAt, 'dayTime') : word(startsAt)}
      {!openEnded && ` – ${word(endsAt)}`}
    </Typography>
  );
}
