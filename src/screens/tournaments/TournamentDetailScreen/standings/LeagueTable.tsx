import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  goalDifference,
  teamName,
} from '../../../../../translations/tournamentWords';
import {Card} from '../../../../components/Card';
import {Typography} from '../../../../components/Typography';
import {useBoard} from '../useBoard';
import {SlidingRows} from './SlidingRows';
import {TeamCell} from './TeamCell';

const columns = [
  ['played', 'w-5'],
  ['won', 'w-5'],
  ['drawn', 'w-5'],
  ['lost', 'w-5'],
  ['difference', 'min-w-8'],
  ['points', 'min-w-7'],
] as const;

type Column = (typeof columns)[number][0];

interface CellsProps {
  valueOf: (column: Column) => string | number;
  strong?: Column;
}

const Cells = ({valueOf, strong}: CellsProps): ReactNode =>
  columns.map(([column, width]) => (
    <Typography
      key={column}
      variant={column === strong ? 'label' : 'caption'}
      tone={column === strong ? 'ink' : 'soft'}
      maxFontSizeMultiplier={1.2}
      className={clsx('text-center', width)}>
      {valueOf(column)}
    </Typography>
  ));

export function LeagueTable(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'standings'});
  const {tournament} = useBoard();
  return (
    <>
      <Card rows>
        <View aria-hidden className="flex-row items-center py-2">
          <Typography variant="caption" tone="soft" className="flex-1 pl-8">
            {t('team')}
          </Typography>
          <Cells valueOf={column => t(`short.${column}`)} />
        </View>
        <SlidingRows
          describe={row =>
            t('spoken', {...row, team: teamName(tournament, row.teamId)})
          }>
          {(row, withdrawn) => (
            <>
              <TeamCell
                standing={row}
                withdrawn={withdrawn}
                caption={t('goals', {...row})}
              />
              <Cells
                strong="points"
                valueOf={column =>
                  column === 'difference' ? goalDifference(row) : row[column]
                }
              />
            </>
          )}
        </SlidingRows>
      </Card>
      {tournament.standings.some(({byName}) => byName) && (
        <Typography variant="caption" tone="soft">
          {t('byName')}
        </Typography>
      )}
    </>
  );
}
