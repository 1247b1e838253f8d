import type {EventSummary} from '@hitoase/contract/events';
import {japanDay} from '@hitoase/contract/japanTime';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useDates} from '../../hooks/useDates';
import type {PagedQuery} from '../../hooks/usePagedQuery';
import {PagedList} from '../PagedList';
import {SectionHeader} from '../SectionHeader';
import {EventCard} from './EventCard';
import {EventListSkeleton} from './EventListSkeleton';

interface Props {
  query: PagedQuery<EventSummary>;
  header?: ReactElement;
  empty: ReactElement;
}

function DayHeader({moment}: {moment: string}): ReactNode {
  const {format, nearDay} = useDates();
  const near = nearDay(moment);
  return (
    <SectionHeader
      title={near ?? format(moment, 'weekday')}
      note={format(moment, near ? 'day' : 'monthDay')}
    />
  );
}

export const EventsByDay = ({query, ...list}: Props): ReactNode => (
  <PagedList
    {...list}
    query={query}
    skeleton={<EventListSkeleton />}
    renderItem={({item, index}) => {
      const before = query.data?.[index - 1];
      const sameDay =
        before && japanDay(before.startsAt) === japanDay(item.startsAt);
      return (
        <View className={sameDay ? 'pt-3' : 'pt-1'}>
          {!sameDay && <DayHeader moment={item.startsAt} />}
          <EventCard event={item} />
        </View>
      );
    }}
  />
);
