import {useNavigation} from '@react-navigation/native';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import FilterSearch from 'iconsax-react-nativejs/dist/esm/FilterSearch';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {clearFilters, isFiltered, useFilters} from '../../store/filters';
import {sportGlyphs} from '../art/sportGlyphs';
import {EmptyState} from '../states/EmptyState';

/** For an empty prefecture or day, it suggests hosting and not removing filters. */
export function NoEvents({ofDay}: {ofDay?: boolean}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {region, date, dateTo, ...others} = useFilters();
  // Compact under a prefecture, so that the "all Japan" offer below stays in sight.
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
