import type {EventSummary} from '@hitoase/contract/events';
import {atJapanTime, japanDay} from '@hitoase/contract/japanTime';
import type {FlashListRef} from '@shopify/flash-list';
import type {ReactElement, ReactNode, Ref} from 'react';
import {View} from 'react-native';
import {useDates} from '../../hooks/useDates';
import type {PagedQuery} from '../../hooks/usePagedQuery';
import {useToday} from '../../store/clock';
import {PagedList} from '../PagedList';
import {SectionHeader} from '../SectionHeader';
import {EventCard} from './EventCard';
import {EventListSkeleton} from './EventListSkeleton';

interface Props {
  query: PagedQuery<EventSummary>;
  /** Set if the list starts on a chosen day. */
  day?: string;
  header?: ReactElement;
  footer?: ReactElement;
  /** Buttons beside the first day's name. */
  actions?: ReactNode;
  empty: ReactElement;
  /** For part of a screen. */
  compact?: boolean;
  ref?: Ref<FlashListRef<EventSummary>>;
}

const isUnderWay = ({startsAt, endsAt}: EventSummary): boolean =>
  Date.parse(startsAt) < Date.now() && Date.now() < Date.parse(endsAt);

function DayHeader({
  day,
  actions,
}: {
  day: string;
  actions?: ReactNode;
}): ReactNode {
  const {format, nearDay} = useDates();
  const moment = atJapanTime(day);
  const near = nearDay(moment);
  return (
    <SectionHeader
      title={near ?? format(moment, 'dayTitle')}
      note={format(moment, near ? 'day' : 'dayNote')}>
      {actions}
    </SectionHeader>
  );
}

export function EventsByDay({
  query,
  day,
  header,
  footer,
  actions,
  empty,
  compact = day !== undefined,
  ref,
}: Props): ReactNode {
  const today = useToday();
  // An event that began earlier is listed under the first day, or under today.
  function dayOf(event: EventSummary): string {
    const {startsAt, matchDayStartsAt} = event;
    const start =
      isUnderWay(event) && !matchDayStartsAt
        ? today
        : japanDay(matchDayStartsAt ?? startsAt);
    return day && start < day ? day : start;
  }
  const events = query.data ?? [];
  const firstDay = events[0] ? dayOf(events[0]) : day;
  return (
    <PagedList
      ref={ref}
      query={query}
      empty={empty}
      footer={footer}
      compact={compact}
      skeleton={<EventListSkeleton headed={!day} />}
      header={
        <View className={day ? 'gap-1 pb-2' : 'gap-1 pb-1'}>
          {header}
          {firstDay ? <DayHeader day={firstDay} actions={actions} /> : null}
        </View>
      }
      renderItem={({item, index}) => {
        const before = events[index - 1];
        return (
          <View className="pb-3">
            {before && dayOf(before) !== dayOf(item) && (
              <DayHeader day={dayOf(item)} />
            )}
            <EventCard event={item} />
          </View>
        );
      }}
    />
  );
}
