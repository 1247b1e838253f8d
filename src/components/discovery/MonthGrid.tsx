import {atJapanTime} from '@hitoase/contract/japanTime';
import {monthOf, weeksOf} from '@hitoase/contract/months';
import holidayJp from '@holiday-jp/holiday_jp';
import {clsx} from 'clsx';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {dotted} from '../../../translations/formats';
import {useEventDays} from '../../hooks/discovery/useEventDays';
import {useToday} from '../../store/clock';
import {useDates} from '../../hooks/useDates';
import {Touchable} from '../Touchable';
import {Typography, type Tone} from '../Typography';
import {MissingDots} from './MissingDots';

interface Props {
  month: string;
  /** Shows only the weeks with a selected day. */
  folded?: boolean;
  selected: Array<string | undefined>;
  onPick: (day: string) => void;
}

interface DayProps extends Pick<Props, 'selected' | 'onPick'> {
  day: string;
  today: string;
  weekday: number;
  holiday?: string;
  hasEvents?: boolean;
  loading: boolean;
}

const holidays: Partial<Record<string, {name: string; name_en: string}>> =
  holidayJp.holidays;

// Japanese calendars print Sundays and holidays in red, and Saturday in blue.
const weekendTones: Record<number, Tone> = {0: 'error', 6: 'info'};

function Day({
  day,
  today,
  weekday,
  holiday,
  hasEvents,
  loading,
  selected,
  onPick,
}: DayProps): ReactNode {
  const {t} = useTranslation();
  const {format} = useDates();
  const name = dotted(format(atJapanTime(day), 'day'), holiday);
  const chosen = selected.includes(day);
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      aria-label={hasEvents ? t('calendar.hasEvents', {day: name}) : name}
      disabled={day < today}
      onPress={() => onPick(day)}
      className={clsx(
        'h-11 flex-1 items-center justify-center',
        day < today && 'opacity-40',
      )}>
      <View
        className={clsx(
          'aspect-square w-full max-w-11 items-center justify-center rounded-full',
          chosen ? 'bg-ink' : day === today ? 'bg-accent-soft' : 'bg-card',
        )}>
        <Typography
          variant={day === today ? 'label' : 'body'}
          tone={chosen ? 'on-ink' : holiday ? 'error' : weekendTones[weekday]}
          maxFontSizeMultiplier={1.2}>
          {Number(day.slice(-2))}
        </Typography>
        {loading && day >= today && (
          <View className="absolute bottom-[5px] h-[5px] w-4 rounded-full bg-raised" />
        )}
        {hasEvents && (
          <View
            className={clsx(
              'absolute bottom-[5px] h-[5px] w-[5px] rounded-full',
              chosen ? 'bg-on-ink' : 'bg-accent-text',
            )}
          />
        )}
      </View>
    </Touchable>
  );
}

/** A month with its public holidays, and a dot on each day on which the filters leave an event. */
export function MonthGrid({month, folded, ...picking}: Props): ReactNode {
  const {i18n} = useTranslation();
  const {format} = useDates();
  const busyDays = useEventDays(month);
  const weeks = useMemo(() => weeksOf(month), [month]).filter(
    days => !folded || days.some(day => picking.selected.includes(day)),
  );
  const today = useToday();
  const holidayOn = (day: string): string | undefined =>
    holidays[day]?.[i18n.language === 'ja' ? 'name' : 'name_en'];
  const holidaysAhead = weeks
    .flat()
    .filter(day => monthOf(day) === month && day >= today && holidayOn(day));
  return (
    <>
      <MissingDots query={busyDays} />
      <View
        aria-busy={busyDays.isLoading}
        role="radiogroup"
        // Each day must be 44 points wide, so on a small phone the grid extends
        // into the gutter.
        className="w-full min-w-[308px] self-center"
        aria-label={format(atJapanTime(`${month}-01`), 'month')}>
        <View aria-hidden className="flex-row py-1.5">
          {weeks[0]?.map(day => (
            <Typography
              key={day}
              variant="caption"
              tone="soft"
              className="flex-1 text-center">
              {format(atJapanTime(day), 'weekdayInitial')}
            </Typography>
          ))}
        </View>
        {weeks.map(days => (
          <View key={days[0]} className="flex-row">
            {days.map((day, weekday) =>
              monthOf(day) === month ? (
                <Day
                  key={day}
                  day={day}
                  today={today}
                  weekday={weekday}
                  holiday={holidayOn(day)}
                  hasEvents={busyDays.data?.includes(day)}
                  loading={busyDays.isLoading}
                  {...picking}
                />
              ) : (
                <View key={day} className="flex-1" />
              ),
            )}
          </View>
        ))}
      </View>
      {holidaysAhead.length > 0 && (
        <View aria-hidden className="flex-row flex-wrap gap-x-3 px-3 pb-1">
          {holidaysAhead.map(day => (
            <Typography key={day} variant="caption" tone="soft">
              <Typography variant="tag" tone="error">
                {Number(day.slice(-2))}
              </Typography>{' '}
              {holidayOn(day)}
            </Typography>
          ))}
        </View>
      )}
    </>
  );
}
