import {japanDay, shiftDay} from '@hitoase/contract/japanTime';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {setFilters, useFilters} from '../../store/filters';
import {ActionButton} from '../ActionButton';

interface Props {
  variant: 'text' | 'tonal';
  /** A calendar can be turned away from today with no date set. */
  onJump?: (day: string) => void;
}

const JUMP_DAYS = 30;

/** "+30 days", and the way back, which lifts the date filter. */
export function DayJump({variant, onJump}: Props): ReactNode {
  const {t} = useTranslation();
  const {date} = useFilters();

  function jump(days: number): void {
    const day = shiftDay(japanDay(Date.now()), days);
    setFilters({date: days ? day : undefined});
    onJump?.(day);
  }

  return (
    <>
      {date || onJump ? (
        <ActionButton
          compact
          variant={variant}
          label={t('days.today')}
          onPress={() => jump(0)}
          className={variant === 'text' ? 'mr-2' : undefined}
        />
      ) : null}
      <ActionButton
        compact
        variant={variant}
        label={t('filters.jump', {days: JUMP_DAYS})}
        onPress={() => jump(JUMP_DAYS)}
      />
    </>
  );
}
