import {termsOf} from '@hitoase/contract/competition/sportRules';
import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {widthOf} from '../../../../../translations/tournament/shortNames';
import type {
  Column,
  Table,
} from '../../../../../translations/tournament/tables';
import {Card} from '../../../../components/Card';
import {Typography} from '../../../../components/Typography';
import {useIsNarrow} from '../../../../hooks/useIsNarrow';
import {useBoard} from '../useBoard';
import {CrossTable} from './CrossTable';
import {SlidingRows} from './SlidingRows';
import {TieButtons} from './TieButtons';

/** On a screen narrower than this, the figures go under the name. */
const ONE_LINE_WIDTH = 375;
/** A longer name needs the avatars' room. */
const SHORT_NAME = 20;

interface FiguresProps {
  columns: Column[];
  stacked: boolean;
  textOf: (column: Column) => string | number;
  strongKey?: string;
}

const Figures = ({
  columns,
  stacked,
  textOf,
  strongKey,
}: FiguresProps): ReactNode => (
  <View className="flex-row items-center">
    {columns.map(column => (
      <Typography
        key={column.key}
        variant={column.key === strongKey ? 'label' : 'caption'}
        tone={column.key === strongKey ? 'ink' : 'soft'}
        className={clsx(
          'text-center',
          stacked ? 'flex-1' : column.wide ? 'min-w-8' : 'min-w-5',
        )}>
        {textOf(column)}
      </Typography>
    ))}
  </View>
);

export function LeagueTable({table}: {table: Table}): ReactNode {
  const {t, i18n} = useTranslation('translation', {keyPrefix: 'standings'});
  const {tournament, view, inCharge} = useBoard();
  const stacked = useIsNarrow(ONE_LINE_WIDTH);
  const shape = {columns: view.columns(), stacked};
  const {unit} = termsOf(tournament);
  const roomy =
    !stacked && table.rows.every(({name}) => widthOf(name) <= SHORT_NAME);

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
          <Figures {...shape} textOf={({heading}) => heading} />
        </View>
        <SlidingRows
          key={`${stacked} ${i18n.language}`}
          rows={table.rows}
          partsOf={row => {
            const figures = (
              <Figures
                {...shape}
                strongKey="points"
                textOf={column => column.figureOf(row)}
              />
            );
            return {
              label: t('spoken', {...row}),
              // Beside a qualifier's lime disc, an avatar would read as a second one.
              withAvatar: roomy && tournament.rules.playoffs.length === 0,
              caption: t('goals', {...row, unit}),
              ...(stacked ? {underName: figures} : {trailing: figures}),
            };
          }}
        />
        {table.notes.map(note => (
          <Typography key={note} variant="caption" tone="soft" className="py-1">
            {note}
          </Typography>
        ))}
        {inCharge && <TieButtons table={table} />}
      </Card>
      <CrossTable table={table} />
    </>
  );
}
