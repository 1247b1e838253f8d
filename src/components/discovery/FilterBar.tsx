import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useToday} from '../../store/clock';
import {setFilters, useFilters, weekendOf} from '../../store/filters';
import {EdgeFade} from '../art/EdgeFade';
import {Chip} from '../Chip';
import {useIsShort} from '../../hooks/useIsShort';
import {useRegionOptions, useSportOptions} from '../form/options';
import {OptionChip} from '../OptionChip';
import {DateChip} from './DateChip';
import {EventSearchBox} from './EventSearchBox';

interface CheckChipProps {
  label: string;
  checked?: boolean;
  /** An unchecked filter is left out, so that it shares the unfiltered list's cache. */
  onChange: (checked: true | undefined) => void;
}

const CheckChip = ({
  label,
  checked = false,
  onChange,
}: CheckChipProps): ReactNode => (
  <Chip
    role="checkbox"
    label={label}
    selected={checked}
    aria-checked={checked}
    onPress={() => onChange(checked ? undefined : true)}
  />
);

interface Props {
  /** The calendar leaves the date out, because its grid sets that filter. */
  overCalendar?: boolean;
  onCard?: boolean;
}

export function FilterBar({overCalendar, onCard}: Props): ReactNode {
  const {t} = useTranslation();
  const filters = useFilters();
  const today = useToday();
  const regions = useRegionOptions();
  const sports = useSportOptions();
  // Two rows would push the calendar's events out of sight.
  const oneRow = useIsShort() && overCalendar;
  const searchAndRegion = (
    <>
      <View className={oneRow ? 'w-40' : 'min-w-32 flex-1'}>
        <EventSearchBox />
      </View>
      <OptionChip
        title={t('filters.region')}
        idleLabel={t('filters.allJapan')}
        anyLabel={t('filters.allJapan')}
        options={regions}
        value={filters.region}
        onPick={region => setFilters({region})}
      />
    </>
  );
  return (
    <View className="gap-2">
      {!oneRow && (
        <View className="flex-row gap-2 px-5">{searchAndRegion}</View>
      )}
      <View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled">
          <View className="flex-row gap-2 pl-5 pr-8">
            {oneRow && searchAndRegion}
            <CheckChip
              label={t('filters.weekend')}
              checked={Boolean(filters.dateTo)}
              onChange={checked =>
                setFilters(checked ? weekendOf(today) : {date: undefined})
              }
            />
            <CheckChip
              label={t('beginners.welcome')}
              checked={filters.beginnersWelcome}
              onChange={beginnersWelcome => setFilters({beginnersWelcome})}
            />
            <OptionChip
              title={t('filters.sport')}
              anyLabel={t('filters.allSports')}
              options={sports}
              value={filters.sport}
              onPick={sport => setFilters({sport})}
            />
            {!overCalendar && <DateChip />}
            <CheckChip
              label={t('filters.tournaments')}
              checked={filters.tournamentsOnly}
              onChange={tournamentsOnly => setFilters({tournamentsOnly})}
            />
          </View>
        </ScrollView>
        <EdgeFade into={onCard ? 'card' : 'page'} />
      </View>
    </View>
  );
}
