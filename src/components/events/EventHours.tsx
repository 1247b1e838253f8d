import type {EventSummary} from '@hitoase/contract/events';
import {japanDay} from '@hitoase/contract/japanTime';
import {endOfStartDay} from '@hitoase/contract/tournaments';
import type {ReactNode} from 'react';
import {useDates} from '../../hooks/useDates';
import {Typography} from '../Typography';

/** An event past midnight is listed under several days, so it names its own. */
export function EventHours({
  event: {startsAt, endsAt, isTournament},
}: {
  event: EventSummary;
}): ReactNode {
  const {format} = useDates();
  const overnight = japanDay(startsAt) < japanDay(Date.parse(endsAt) - 1);
  const word = (moment: string): string =>
    (overnight ? `${format(moment, 'monthDay')} ` : '') +
    format(moment, 'time');
  const openEnded = isTournament && endsAt === endOfStartDay(startsAt);
  return (
    <Typography variant="tag" tone="soft">
      {word(startsAt)}
      {!openEnded && ` – ${word(endsAt)}`}
    </Typography>
  );
}
