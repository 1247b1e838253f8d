import {useNavigation} from '@react-navigation/native';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import FilterSearch from 'iconsax-react-nativejs/dist/esm/FilterSearch';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {clearFilters, isFiltered, useFilters} from '../../store/filters';
import {sportGlyphs} from '../art/sportGlyphs';
import {EmptyState} from '../states/EmptyState';

/** An empty prefecture, or a calendar's empty day, calls for a host and not for fewer filters. */
export function NoEvents({ofDay}: {ofDay?: boolean}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {region, date, dateTo, ...others} = useFilters();
  // Under a prefecture, the offer of all Japan follows and must be in sight.
  const compact = ofDay || Boolean(region);
  return isFiltered(others) || (date && !ofDay) ? (
    <EmptyState
      compact={compact}
      icon={FilterSearch}
      title={t('filters.none')}
      message={t('filters.noneMessage')}
      action={{
        label: t('filters.clear'),
        onPress: () => clearFilters(ofDay ? {region, date, dateTo} : {region}),
      }}
    />
  ) : (
    <EmptyState
      compact={compact}
      icon={ofDay ? Calendar : sportGlyphs.other}
      title={t(ofDay ? 'calendar.empty' : 'home.empty')}
      message={t(ofDay ? 'calendar.emptyMessage' : 'home.emptyMessage')}
      action={{
        label: t('actions.create'),
        onPress: () => navigation.navigate('CreateEvent'),
      }}
    />
  );
}
