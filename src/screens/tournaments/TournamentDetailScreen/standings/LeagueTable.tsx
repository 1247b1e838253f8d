import {keysOf} from '@hitoase/contract/keysOf';
import {clsx} from 'clsx';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {goalDifference} from '../../../../../translations/tournamentWords';
import {Card} from '../../../../components/Card';
import {Typography} from '../../../../components/Typography';
import {useNarrow} from '../../../../hooks/useNarrow';
import {useBoard} from '../useBoard';
import {SlidingRows} from './SlidingRows';
import {StandingRow, type TeamStanding} from './StandingRow';

const widths = {
  played: 'w-5',
  won: 'w-5',
  drawn: 'w-5',
  lost: 'w-5',
  goalsFor: 'hidden',
  goalsAgainst: 'hidden',
  difference: 'min-w-8',
  points: 'min-w-7',
};
type Column = keyof typeof widths;
type Values = Partial<Record<Column, string | number>>;
const columns = keysOf(widths);

/** Under the name, a season's goals need more room than its wins. */
const shareOf = (column: Column): string =>
  widths[column] === 'w-5' ? 'flex-[3]' : 'flex-[5]';

const perColumn = (valueOf: (column: Column) => string | number): Values =>
  Object.fromEntries(columns.map(column => [column, valueOf(column)]));

/** On a screen narrower than this, the figures go under the name. */
const ONE_LINE_WIDTH = 375;

interface FiguresProps extends Values {
  stacked: boolean;
  strong?: Column;
}

const Figures = memo(
  ({stacked, strong, ...values}: FiguresProps): ReactNode => (
    <View className="flex-row items-center">
      {columns.map(column => (
        <Typography
          key={column}
          variant={column === strong ? 'label' : 'caption'}
          tone={column === strong ? 'ink' : 'soft'}
          className={clsx(
            'text-center',
            stacked ? shareOf(column) : widths[column],
          )}>
          {values[column]}
        </Typography>
      ))}
    </View>
  ),
);

function LeagueRow(team: TeamStanding): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'standings'});
  const stacked = useNarrow(ONE_LINE_WIDTH);
  const {standing, entry} = team;
  const figures = (
    <Figures
      stacked={stacked}
      strong="points"
      {...perColumn(column =>
        column === 'difference' ? goalDifference(standing) : standing[column],
      )}
    />
  );
  const goals = (
    <Typography variant="caption" tone="soft" numberOfLines={1}>
      {t('goals', {...standing})}
    </Typography>
  );
  return (
    <StandingRow
      {...team}
      label={t('spoken', {...standing, team: entry?.teamName})}
      withAvatar={!stacked}
      underName={stacked ? figures : goals}
      trailing={!stacked && figures}
    />
  );
}

export function LeagueTable(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'standings'});
  const {tournament} = useBoard();
  const stacked = useNarrow(ONE_LINE_WIDTH);
  return (
    <>
      <Card rows>
        <View
          aria-hidden
          className={clsx('py-2 pl-[30px]', !stacked && 'flex-row')}>
          {!stacked && (
            <Typography variant="caption" tone="soft" className="flex-1">
              {t('team')}
            </Typography>
          )}
          <Figures
            stacked={stacked}
            {...perColumn(column => t(`short.${column}`))}
          />
        </View>
        <SlidingRows Row={LeagueRow} />
      </Card>
      {tournament.standings.some(({byName}) => byName) && (
        <Typography variant="caption" tone="soft">
          {t('byName')}
        </Typography>
      )}
    </>
  );
}
