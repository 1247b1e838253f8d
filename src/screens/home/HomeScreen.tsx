import {useQueryClient} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AllJapanOffer} from '../../components/discovery/AllJapanOffer';
import {DayJump} from '../../components/discovery/DayJump';
import {FilterBar} from '../../components/discovery/FilterBar';
import {NoEvents} from '../../components/discovery/NoEvents';
import {EventsByDay} from '../../components/events/EventsByDay';
import {Screen} from '../../components/Screen';
import {LiveNowStrip} from '../../components/tournaments/LiveNowStrip';
import {useEventList} from '../../hooks/discovery/useEventList';
import {tournamentKeys} from '../../hooks/tournaments/tournamentCache';
import {useRefetchOnReturn} from '../../hooks/useRefetchOnReturn';
import {useFilters} from '../../store/filters';
import {HomeHeader} from './components/HomeHeader';

export function HomeScreen(): ReactNode {
  const filters = useFilters();
  const events = useEventList(filters);
  const queryClient = useQueryClient();
  const refetch: typeof events.refetch = () => {
    void queryClient.invalidateQueries({queryKey: tournamentKeys.lists});
    return events.refetch();
  };
  useRefetchOnReturn(refetch);
  return (
    <Screen>
      <HomeHeader />
      <View className="pb-1 pt-3">
        <FilterBar />
      </View>
      <EventsByDay
        // A change of filters scrolls back to the top.
        key={JSON.stringify(filters)}
        query={{...events, refetch}}
        day={filters.date}
        header={
          filters.date || filters.q || filters.beginnersWelcome ? undefined : (
            <LiveNowStrip region={filters.region} sport={filters.sport} />
          )
        }
        actions={
          <DayJump variant="text" awayFromToday={Boolean(filters.date)} />
        }
        footer={<AllJapanOffer />}
        empty={<NoEvents />}
      />
    </Screen>
  );
}
