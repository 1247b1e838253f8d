import {atJapanTime} from '@hitoase/contract/japanTime';
import ArrowDown2 from 'iconsax-react-nativejs/dist/esm/ArrowDown2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useShownMonth} from '../../hooks/discovery/useShownMonth';
import {useToday} from '../../store/clock';
import {useDates} from '../../hooks/useDates';
import {useSheet} from '../../hooks/useSheet';
import {setFilters, useFilters} from '../../store/filters';
import {ActionButton} from '../ActionButton';
import {Chip} from '../Chip';
import {Sheet} from '../sheets/Sheet';
import {MonthGrid} from './MonthGrid';
import {MonthPager} from './MonthPager';

export function DateChip(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'filters'});
  const {format} = useDates();
  const filters = useFilters();
  // A date range is shown by the weekend chip instead.
  const date = filters.dateTo ? undefined : filters.date;
  const [sheet, openSheet] = useSheet();
  const today = useToday();
  const [month, turnTo] = useShownMonth(date ?? today);
  const picked = date && format(atJapanTime(date), 'monthDay');

  function pick(day?: string): void {
    sheet.onClose();
    setFilters({date: day});
  }

  return (
    <>
      <Chip
        label={picked ?? t('date')}
        aria-label={`${t('date')}: ${picked ?? t('anyDate')}`}
        selected={Boolean(date)}
        trailingIcon={ArrowDown2}
        onPress={openSheet}
      />
      <Sheet {...sheet} title={t('date')}>
        <View className="flex-row items-center gap-2">
          <MonthPager month={month} size="subheading" onTurn={turnTo} />
        </View>
        <MonthGrid month={month} selected={[date]} onPick={pick} />
        <ActionButton
          variant="outline"
          label={t('anyDate')}
          onPress={() => pick()}
        />
      </Sheet>
    </>
  );
}
