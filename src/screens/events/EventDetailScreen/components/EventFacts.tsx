import {isGoingAhead, type EventDetail} from '@hitoase/contract/events';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {minutesInDay} from 'date-fns/constants';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import type {ReactNode} from 'react';
import {dotted} from '../../../../../translations/formats';
import {Card} from '../../../../components/Card';
import {AddToCalendarButton} from '../../../../components/events/AddToCalendarButton';
import {IconDisc} from '../../../../components/IconDisc';
import {ListRow} from '../../../../components/ListRow';
import {VenueFacts} from '../../../../components/venues/VenueFacts';
import {useDates} from '../../../../hooks/useDates';
import {useDayAndHours} from '../../../../hooks/useDayAndHours';
import {useDuration} from '../../../../hooks/useDuration';

export function EventFacts({event}: {event: EventDetail}): ReactNode {
  const {nearDay} = useDates();
  const dayAndHours = useDayAndHours();
  const minutes = differenceInMinutes(event.endsAt, event.startsAt);
  const duration = useDuration();

  return (
    <Card rows>
      <ListRow
        leading={<IconDisc icon={Clock} />}
        title={dayAndHours(event)}
        caption={dotted(
          nearDay(event.startsAt),
          minutes <= minutesInDay && duration(minutes),
        )}
        control={isGoingAhead(event) && <AddToCalendarButton event={event} />}
      />
      <VenueFacts name={event.venueName} at={event} />
    </Card>
  );
}
