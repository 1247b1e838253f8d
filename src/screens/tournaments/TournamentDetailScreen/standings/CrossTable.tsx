import {japanDay} from '@hitoase/contract/japanTime';
import {opposite, type Match, type Side} from '@hitoase/contract/matches';
import {clsx} from 'clsx';
import {memo, useDeferredValue, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {
  crossTable,
  type Meeting,
} from '../../../../../translations/tournament/crossTable';
import type {Table} from '../../../../../translations/tournament/tables';
import {Card} from '../../../../components/Card';
import {ListRow} from '../../../../components/ListRow';
import {Touchable} from '../../../../components/Touchable';
import {Typography} from '../../../../components/Typography';
import {usePointsInPlay} from '../../../../hooks/tournaments/usePointsInPlay';
import {useDates} from '../../../../hooks/useDates';
import {useIsNarrow} from '../../../../hooks/useIsNarrow';
import {useTextScale} from '../../../../hooks/useTextScale';
import {useBoard} from '../useBoard';

/** A larger one is many screens wide, so it waits to be asked for. */
const SHOWN_AT_ONCE = 8;
const MEETING_HEIGHT = 46;
const NAME_WIDTH = 28;
/** The wider column of names, with the margins of the page and the card. */
const WIDE_NAMES = 220;

interface CellProps extends Partial<NonNullable<Meeting['result']>> {
  match: Match;
  side: Side;
  when: string | null;
  label: string;
  onOpen: (match: Match) => void;
}

const Cell = memo(
  ({match, side, mark, score, when, label, onOpen}: CellProps): ReactNode => {
    const {t} = useTranslation();
    const points = usePointsInPlay(match);
    const unplayed = points
      ? `${t('fixtures.inPlayShort')}\n${points[side]}–${points[opposite[side]]}`
      : when;
    const tone = mark === '○' ? 'accent-text' : mark ? 'ink' : 'soft';
    return (
      <Touchable
        aria-label={label}
        className="flex-1 items-center justify-center"
        onPress={() => onOpen(match)}>
        <Typography
          variant="dense"
          tone={points ? 'error' : tone}
          className="text-center">
          {mark ? `${mark}\n${score}` : unplayed}
        </Typography>
      </Touchable>
    );
  },
);

function Grid({table}: {table: Table}): ReactNode {
  const {t} = useTranslation();
  const {tournament, view, isMine, openMatch, openEntrant} = useBoard();
  const scale = useTextScale();
  const {rows} = table;
  const legs = rows[0]?.stage ? 1 : tournament.rules.legs;
  const height = MEETING_HEIGHT * legs * scale;
  const {format} = useDates();
  const days = new Set(
    table.matches.flatMap(({startsAt}) => (startsAt ? japanDay(startsAt) : [])),
  );
  const cellWidth = days.size > 1 ? 58 : 48;
  const cell = {minWidth: cellWidth * scale};
  const narrow = useIsNarrow(WIDE_NAMES + rows.length * cellWidth);
  const whenOf = ({status, startsAt}: Match): string | null =>
    status === 'scheduled' && startsAt
      ? format(startsAt, days.size > 1 ? 'monthDay' : 'time')
      : null;
  const lineOf = (teamId: string): string =>
    clsx('flex-row border-t border-line', isMine(teamId) && 'bg-accent-soft');

  // Deferred, so that the standings above it are drawn first.
  return useDeferredValue(
    <Card rows className="flex-row">
      <View className={narrow ? 'w-28' : 'w-36'}>
        <Typography role="heading" variant="label" className="flex-1 py-2">
          {t('standings.crossTable')}
        </Typography>
        {rows.map(({teamId, rank, name}) => (
          <Touchable
            key={teamId}
            aria-label={name}
            className={clsx(lineOf(teamId), 'items-center gap-1.5 pl-1')}
            style={{height}}
            onPress={() => openEntrant(teamId)}>
            <Typography variant="dense" tone="soft">
              {rank}
            </Typography>
            <Typography variant="dense" className="flex-1">
              {view.name(teamId, NAME_WIDTH)}
            </Typography>
          </Touchable>
        ))}
      </View>
      <ScrollView horizontal contentContainerClassName="grow">
        <View className="grow justify-end">
          <View aria-hidden className="flex-row py-2">
            {rows.map(({teamId, rank}) => (
              <Typography
                key={teamId}
                variant="caption"
                tone="soft"
                className="flex-1 text-center"
                style={cell}>
                {rank}
              </Typography>
            ))}
          </View>
          {crossTable(table).map(({row, cells}) => (
            <View
              key={row.teamId}
              className={lineOf(row.teamId)}
              style={{height}}>
              {cells.map(({opponent, meetings}) => (
                <View
                  key={opponent.teamId}
                  className={clsx('flex-1', meetings.length === 0 && 'bg-page')}
                  style={cell}>
                  {meetings.map(({match, side, result}) => (
                    <Cell
                      key={match.id}
                      {...result}
                      match={match}
                      side={side}
                      when={whenOf(match)}
                      label={`${row.name}: ${result?.score ?? t('fixtures.versus')} ${opponent.name}`}
                      onOpen={openMatch}
                    />
                  ))}
                </View>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </Card>,
  );
}

/** The 星取表: every result of a group, as each entrant sees it. */
export function CrossTable({table}: {table: Table}): ReactNode {
  const {t} = useTranslation();
  const [shown, setShown] = useState(table.rows.length <= SHOWN_AT_ONCE);
  return shown ? (
    <Grid table={table} />
  ) : (
    <Card rows>
      <ListRow
        title={t('standings.crossTable')}
        onPress={() => setShown(true)}
      />
    </Card>
  );
}
