import type {EventDetail} from '@hitoase/contract/events';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {dotted} from '../../../../../translations/formats';
import {Card} from '../../../../components/Card';
import {IconDisc} from '../../../../components/IconDisc';
import {ListRow} from '../../../../components/ListRow';
import {PinnedMap} from '../../../../components/map/PinnedMap';
import {useTimeSpan} from '../../../../hooks/events/useTimeSpan';
import {useDates} from '../../../../hooks/useDates';

export function EventFacts({event}: {event: EventDetail}): ReactNode {
  const {t} = useTranslation();
  const {format, nearDay} = useDates();
  const hours = useTimeSpan(event);
  const minutes = differenceInMinutes(event.endsAt, event.startsAt);
  const length = [
    minutes >= 60 && t('event.hours', {count: Math.floor(minutes / 60)}),
    minutes % 60 > 0 && t('event.minutes', {count: minutes % 60}),
  ]
    .filter(Boolean)
    .join(' ');

  return (
    <Card rows>
      <ListRow
        leading={<IconDisc icon={Clock} />}
        title={`${format(event.startsAt, 'day')} ${hours}`}
        caption={dotted(nearDay(event.startsAt), length)}
      />
      <ListRow
        leading={<IconDisc icon={Location} />}
        title={event.venueName}
        caption={t(`regions.${event.region}`)}
      />
      <PinnedMap
        at={event}
        label={t('venue.map')}
        className="mb-2 mt-1.5 h-28 rounded-2xl"
      />
    </Card>
  );
}
