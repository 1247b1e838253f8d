import {japanDay, shiftDay} from '@hitoase/contract/japanTime';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {setFilters} from '../../store/filters';
import {ActionButton} from '../ActionButton';

interface Props {
  variant: 'text' | 'tonal';
  awayFromToday: boolean;
  onJump?: (day: string) => void;
}

const JUMP_DAYS = 30;

/** The "+30 days" button, and the one that goes back by clearing the date filter. */
export function DayJump({variant, awayFromToday, onJump}: Props): ReactNode {
  const {t} = useTranslation();

  function jump(days: number): void {
    const day = shiftDay(japanDay(Date.now()), days);
    setFilters({date: days ? day : undefined});
    onJump?.(day);
  }

  return (
    <>
      {awayFromToday && (
        <ActionButton
          compact
          variant={variant}
          label={t('days.today')}
          onPress={() => jump(0)}
          className={variant === 'text' ? 'mr-2' : undefined}
        />
      )}
      <ActionButton
        compact
        variant={variant}
        label={t('filters.jump', {days: JUMP_DAYS})}
        onPress={() => jump(JUMP_DAYS)}
      />
    </>
  );
}
