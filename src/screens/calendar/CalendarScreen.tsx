import type {EventSummary} from '@hitoase/contract/events';
import {monthOf} from '@hitoase/contract/months';
import type {FlashListRef} from '@shopify/flash-list';
import {useRef, useState, type ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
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
import {FoldButton} from './components/FoldButton';

/** The width at which two pills still fit beside "Wednesday". */
const ROOM_FOR_PILLS = 350;
/** The height at which an event's title still shows under a month of six weeks. */
const ROOM_FOR_MONTH = 680;

export function CalendarScreen(): ReactNode {
  const narrow = useIsNarrow(ROOM_FOR_PILLS);
  const {height} = useWindowDimensions();
  const {top, bottom} = useSafeAreaInsets();
  const foldable = height - top - bottom < ROOM_FOR_MONTH;
  const today = useToday();
  const {date = today, ...filters} = useFilters();
  const [month, turnTo] = useShownMonth(date);
  // Kept with its date, so that a date from another control folds the month too.
  const [unfoldedOn, setUnfoldedOn] = useState<string>();
  const folded = foldable && unfoldedOn !== date && month === monthOf(date);
  const list = useRef<FlashListRef<EventSummary>>(null);
  const events = useEventList({...filters, date});
  const days = useEventDays(month);
  const refetch: typeof events.refetch = () => {
    void days.refetch();
    return events.refetch();
  };
  useRefetchOnReturn(refetch);

  function showMonth(shown: string): void {
    turnTo(shown);
    setUnfoldedOn(date);
  }

  function showDay(day: string): void {
    turnTo(monthOf(day));
    setUnfoldedOn(undefined);
    if (foldable) {
      list.current?.scrollToTop({animated: false});
    }
  }

  return (
    <Screen>
      <TopBar>
        <MonthPager month={month} size="heading" onTurn={showMonth} />
      </TopBar>
      <View className="-mt-1 pb-3">
        <FilterBar overCalendar />
      </View>
      {!events.error && <StaleBanner query={days} />}
      <EventsByDay
        ref={list}
        query={{...events, refetch}}
        day={date}
        header={
          <View className="mb-2 w-full min-w-[312px] self-center rounded-3xl border border-rim bg-card p-2">
            <MonthGrid
              month={month}
              selected={[date, filters.dateTo]}
              folded={folded}
              onPick={day => {
                setFilters({date: day === today ? undefined : day});
                showDay(day);
              }}
            />
            {foldable && (
              <FoldButton
                folded={folded}
                onPress={() => (folded ? showMonth(month) : showDay(date))}
              />
            )}
          </View>
        }
        actions={
          <DayJump
            variant={narrow ? 'text' : 'tonal'}
            awayFromToday={date !== today || month !== monthOf(today)}
            onJump={showDay}
          />
        }
        footer={<AllJapanOffer />}
        empty={<NoEvents ofDay />}
      />
    </Screen>
  );
}
