import type {MapSpot} from '@hitoase/contract/discovery';
import {atJapanTime} from '@hitoase/contract/japanTime';
import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {dotted} from '../../../../translations/formats';
import {ActionButton} from '../../../components/ActionButton';
import {OfflineBanner} from '../../../components/states/OfflineBanner';
import {Typography} from '../../../components/Typography';
import {useDates} from '../../../hooks/useDates';
import {useOnline} from '../../../store/connection';
import {clearFilters, isFiltered, useFilters} from '../../../store/filters';

interface Props {
  request: UseQueryResult<unknown>;
  pins: MapSpot[];
}

interface NoteProps {
  text: string;
  action?: false | {label: string; onPress: () => void};
}

const Note = ({text, action}: NoteProps): ReactNode => (
  <View
    aria-live="polite"
    className="flex-row items-center gap-3 rounded-3xl border border-line bg-card px-4">
    <Typography variant="tag" className="shrink py-2">
      {text}
    </Typography>
    {action && <ActionButton variant="text" compact {...action} />}
  </View>
);

/** Says how many events are in view, or why there are none. */
export function MapStatus({request, pins}: Props): ReactNode {
  const {t} = useTranslation();
  const {format} = useDates();
  const online = useOnline();
  const filters = useFilters();
  const count = pins.reduce((sum, pin) => sum + pin.count, 0);
  // A day picked on the calendar filters the map too, and its chip may be out of sight.
  const day =
    filters.date &&
    !filters.dateTo &&
    format(atJapanTime(filters.date), 'monthDay');
  if (!online) {
    return <OfflineBanner />;
  }
  if (request.error) {
    const onPress = (): void => void request.refetch();
    return (
      <Note
        text={t('states.stale')}
        action={{label: t('actions.retry'), onPress}}
      />
    );
  }
  if (count > 0) {
    return <Note text={dotted(day, t('map.inView', {count}))} />;
  }
  if (request.isPending) {
    return <Note text={t('states.loading')} />;
  }
  const clear = {label: t('filters.clear'), onPress: () => clearFilters()};
  return (
    <Note
      text={dotted(day, t('map.none'))}
      action={isFiltered(filters) && clear}
    />
  );
}
