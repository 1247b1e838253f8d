import {schedulePeriods, type SchedulePeriod} from '@hitoase/contract/events';
import CalendarTick from 'iconsax-react-nativejs/dist/esm/CalendarTick';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipTabs} from '../../components/ChipTabs';
import {EventsByDay} from '../../components/events/EventsByDay';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {EmptyState} from '../../components/states/EmptyState';
import {useSchedule} from '../../hooks/events/useSchedule';
import {useFindGame} from '../../hooks/useFindGame';

export function ScheduleScreen(): ReactNode {
  const {t} = useTranslation();
  const [period, setPeriod] = useState<SchedulePeriod>('upcoming');
  const events = useSchedule(period);
  const findGame = useFindGame();

  return (
    <Screen>
      <ScreenHeader title={t('mySchedule.title')} />
      <ChipTabs
        tabs={schedulePeriods}
        active={period}
        labelOf={tab => t(`mySchedule.${tab}.tab`)}
        onPick={setPeriod}
      />
      <EventsByDay
        key={period}
        query={events}
        empty={
          <EmptyState
            icon={CalendarTick}
            title={t(`mySchedule.${period}.empty`)}
            message={t('mySchedule.emptyMessage')}
            action={findGame}
          />
        }
      />
    </Screen>
  );
}
