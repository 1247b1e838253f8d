import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {setFilters, useFilters} from '../../store/filters';
import {Chip} from '../Chip';
import {useRegionOptions, useSportOptions} from '../form/options';
import {OptionChip} from '../OptionChip';
import {DateChip} from './DateChip';

/** The calendar leaves the date out, because its grid sets that filter. */
export function FilterChips({withoutDate}: {withoutDate?: boolean}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'filters'});
  const {region, sport, tournamentsOnly} = useFilters();
  const regions = useRegionOptions();
  const sports = useSportOptions();
  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View className="flex-row gap-2 px-5">
          <OptionChip
            title={t('region')}
            idleLabel={t('allJapan')}
            anyLabel={t('allJapan')}
            options={regions}
            value={region}
            onPick={picked => setFilters({region: picked})}
          />
          {!withoutDate && <DateChip />}
          <OptionChip
            title={t('sport')}

            anyLabel={t('allSports')}
            options={sports}
            value={sport}
            onPick={picked => setFilters({sport: picked})}
          />
          <Chip
            role="checkbox"
            label={t('tournaments')}
            selected={tournamentsOnly}
            aria-checked={Boolean(tournamentsOnly)}
            onPress={() =>
              setFilters({tournamentsOnly: !tournamentsOnly || undefined})
            }
          />
        </View>
      </ScrollView>
    </View>
  );
}
