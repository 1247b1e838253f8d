import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {Sheet} from '../../../components/sheets/Sheet';
import {useSheet} from '../../../hooks/useSheet';
import {useMatchDay} from '../../../store/matchDay';
import {NumberRow} from '../components/rows';

interface Props {
  entrants: number;
  maxTeams: number;
  onChange: (entrants: number) => void;
}

/**
 * Sets the entrants, courts and match length from which each plan's figures are
 * worked out.
 */
export function DayRow({entrants, maxTeams, onChange}: Props): ReactNode {
  const {t} = useTranslation();
  const day = useMatchDay();
  const [sheet, openSheet] = useSheet();
  return (
    <Card rows className="py-0">
      <ListRow title={t('plan.day', {...day, entrants})} onPress={openSheet} />
      <Sheet {...sheet} title={t('plan.dayTitle')}>
        <NumberRow
          title={t('plan.entrants')}
          value={entrants}
          min={2}
          max={maxTeams}
          onChange={onChange}
        />
        <NumberRow
          title={t('timetable.courts')}
          value={day.courts}
          min={1}
          max={16}
          onChange={courts => useMatchDay.setState({courts})}
        />
        <NumberRow
          title={t('timetable.matchMinutes')}
          value={day.matchMinutes}
          min={5}
          max={180}
          step={5}
          onChange={matchMinutes => useMatchDay.setState({matchMinutes})}
        />
      </Sheet>
    </Card>
  );
}
