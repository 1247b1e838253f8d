import {monthOf} from '@hitoase/contract/months';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AllJapanOffer} from '../../components/discovery/AllJapanOffer';
import {DayJump} from '../../components/discovery/DayJump';
import {FilterBar} from '../../components/discovery/FilterBar';
import {MonthGrid} from '../../components/discovery/MonthGrid';
import {MonthPager} from '../../components/discovery/MonthPager';
import {NoEvents} from '../../components/discovery/NoEvents';
import {EventsByDay} from '../../components/events/EventsByDay';
import {Screen} from '../../components/Screen';
import {StaleBanner} from '../../components/states/StaleBanner';
import {TopBar} from '../../components/TopBar';
import {useEventDays} from '../../hooks/discovery/useEventDays';
import {useEventList} from '../../hooks/discovery/useEventList';
import {useShownMonth} from '../../hooks/discovery/useShownMonth';
import {useToday} from '../../store/clock';
import {useIsNarrow} from '../../hooks/useIsNarrow';
import {useRefetchOnReturn} from '../../hooks/useRefetchOnReturn';
import {setFilters, useFilters} from '../../store/filters';

/** The width at which two pills still fit beside "Wednesday". */
const ROOM_FOR_PILLS = 350;

export function CalendarScreen(): ReactNode {
  const narrow = useIsNarrow(ROOM_FOR_PILLS);
  const today = useToday();
  const {date = today, ...filters} = useFilters();
  const [month, turnTo] = useShownMonth(date);
  const events = useEventList({...filters, date});
  const days = useEventDays(month);
  const refetch: typeof events.refetch = () => {
    void days.refetch();
    return events.refetch();
  };
  useRefetchOnReturn(refetch);
  return (
    <Screen>
      <TopBar>
        <MonthPager month={month} size="heading" onTurn={turnTo} />
      </TopBar>
      <View className="-mt-1 pb-3">
        <FilterBar overCalendar />
      </View>
      {!events.error && <StaleBanner query={days} />}
      <EventsByDay
        query={{...events, refetch}}
        day={date}
        header={
          <View className="mb-2 w-full min-w-[312px] self-center rounded-3xl border border-rim bg-card p-2">
            <MonthGrid
              month={month}
              selected={[date, filters.dateTo]}
              onPick={day =>
                setFilters({date: day === today ? undefined : day})
              }
            />
          </View>
        }
        actions={
          <DayJump
            variant={narrow ? 'text' : 'tonal'}
            awayFromToday={date !== today || month !== monthOf(today)}
            onJump={day => turnTo(monthOf(day))}
          />
        }
        footer={<AllJapanOffer />}
        empty={<NoEvents ofDay />}
      />
    </Screen>
  );
}
