import {atJapanTime} from '@hitoase/contract/japanTime';
import {monthOf, nextMonth, previousMonth} from '@hitoase/contract/months';
import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useToday} from '../../store/clock';
import {useDates} from '../../hooks/useDates';
import {IconButton} from '../IconButton';
import {Typography} from '../Typography';

interface Props {
  month: string;
  size: 'heading' | 'subheading';
  onTurn: (month: string) => void;
}

/** The month's name and its two arrows, for a row. */
export function MonthPager({month, size, onTurn}: Props): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'calendar'});
  const {format} = useDates();
  const today = useToday();
  return (
    <>
      <Typography role="heading" variant={size} className="flex-1">
        {format(atJapanTime(`${month}-01`), 'month')}
      </Typography>
      <IconButton
        icon={ArrowLeft2}
        label={t('previous')}
        disabled={month <= monthOf(today)}
        onPress={() => onTurn(previousMonth(month))}
      />
      <IconButton
        icon={ArrowRight2}
        label={t('next')}
        onPress={() => onTurn(nextMonth(month))}
      />
    </>
  );
}
