/** @jsxRuntime automatic */
/** @jsxImportSource preact */
// The spectator page. Printed, the same parts are the sheet for the venue's wall.
import {teamsOf, type Match} from '@hitoase/contract/matches';
import {entrantsOf, latestResults} from '@hitoase/contract/tournamentState';
import clamp from 'lodash/clamp';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import type {VNode} from 'preact';
import {dotted} from '../../../../../translations/formats';
import type {Schedule} from '../../../../../translations/tournament/schedules';
import type {Table} from '../../../../../translations/tournament/tables';
import {About, BeforeDraw} from './About';
import {Announcement} from './Announcement';
import {useBoard, type Board, type Part} from './board';
import {BlankCrossTable, CrossTable} from './CrossTable';
import {LineBracket} from './LineBracket';
import {MatchCard} from './MatchCard';
import {finalRanking, matchesOf, splitStages, tablesOf} from './stages';
import {Standings} from './Standings';
import {Champion, Status} from './Status';
import {timetableParts} from './timetable';

/** With more matches, only the rounds being played start unfolded. */
const UNFOLDED_MATCHES_MAX = 32;
/** A larger group or bracket takes the whole width of a desktop or of paper. */
const HALF_WIDTH_MAX = {rows: 4, rounds: 4};

function Heading(): VNode {
  const {state, view, t, days, qrCode} = useBoard();
  const {stage, played, share} = view.progress();
  return (
    <>
      <div class="bar">
        <img src="/assets/mark.svg" alt="" />
        <strong>{t('appName')}</strong>
        <Status />
        <button class="button tonal" data-action="openSharing">
          {t('spectators.share')}
        </button>
      </div>
      <figure class="paper">
        <figcaption>{t('spectators.scan')}</figcaption>
        <div class="qr" dangerouslySetInnerHTML={{__html: qrCode}} />
      </figure>
      <h1 data-tournament={state.id}>{state.name}</h1>
      <p>{dotted(days, state.venue)}</p>
      <p class="soft">{dotted(t(`sports.${state.sport}`), view.outline())}</p>
      <Champion />
      {state.status === 'running' && (
        <label class="progress">
          <strong>{stage}</strong>
          <span class="soft">{played}</span>
          <progress value={share} />
        </label>
      )}
    </>
  );
}

const stagesTitle = ({view, t}: Board): string =>
  t(
    view.schedules()[0]?.layout === 'bracket'
      ? 'spectators.bracket'
      : 'spectators.tables',
  );

function Contents(): VNode {
  const board = useBoard();
  const {t} = board;
  return (
    <nav>
      <a href="#heading">{t('spectators.now')}</a>
      <a href="#stages">{stagesTitle(board)}</a>
      <a href="#fixtures">{t('spectators.fixtures')}</a>
      <a href="#about">{t('spectators.about')}</a>
    </nav>
  );
}

/** The page's script copies the match that the chosen option names. */
function MyTeam(): VNode {
  const {state, view, t, inPlay, waiting} = useBoard();
  const coming = [...inPlay, ...waiting];
  return (
    <>
      <label>
        {t('spectators.myTeam')}
        <select>
          <option value="">{t('spectators.pickTeam')}</option>
          {entrantsOf(state).map(({teamId, teamName}) => (
            <option
              value={teamId}
              label={view.name(teamId, 28)}
              data-next={
                coming.find(match => teamsOf(match).includes(teamId))?.number
              }>
              {teamName}
            </option>
          ))}
        </select>
      </label>
      {state.status === 'running' && (
        <div id="my-next" hidden>
          <h2>{t('spectators.yourNext')}</h2>
          <div class="copies" />
          <p class="soft">{t('spectators.noNext')}</p>
        </div>
      )}
    </>
  );
}

function MatchList({
  title,
  matches,
}: {
  title: string;
  matches: Match[];
}): VNode | false {
  const {view} = useBoard();
  return (
    matches.length > 0 && (
      <>
        <h2>{title}</h2>
        <div class="matches">
          {matches.map(match => (
            <MatchCard
              match={match}
              round={
                (match.group === null || match.stage > 0) && view.phase(match)
              }
            />
          ))}
        </div>
      </>
    )
  );
}

function matchListParts({state, t, inPlay, waiting}: Board): Part[] {
  const oneSlot = clamp(uniqBy(waiting, 'court').length, 2, 8);
  const lists = {
    inPlay,
    upNext: waiting.slice(0, oneSlot),
    latest: latestResults(state).slice(0, Math.min(oneSlot, 4)),
  };
  return (['inPlay', 'upNext', 'latest'] as const).map(id => ({
    id,
    kind: id === 'inPlay' ? 'card wide' : 'card',
    content: <MatchList title={t(`spectators.${id}`)} matches={lists[id]} />,
  }));
}

const standingsPart = ({view}: Board, table: Table): Part => ({
  id: `table-${table.key}`,
  kind: table.rows.length > HALF_WIDTH_MAX.rows ? 'card wide' : 'card opening',
  content: (
    <>
      <Standings table={table} columns={view.columns()} />
      {table.rows.some(({played}) => played > 0) &&
        table.notes.map(note => <p class="footnote soft">{note}</p>)}
    </>
  ),
});

function stageParts(board: Board, schedule: Schedule): Part[] {
  const {key, title, layout, rounds, thirdPlace} = schedule;
  const matches = matchesOf(schedule);
  const tables = tablesOf(board, schedule);
  const id = `stage-${key}`;
  if (layout === 'bracket') {
    const content = (
      <>
        <h2>{title}</h2>
        <LineBracket schedule={schedule} width={30} />
        {thirdPlace && (
          <MatchCard match={thirdPlace} round={board.view.round(thirdPlace)} />
        )}
      </>
    );
    const {groups, playoffs, consolation} = board.state.rules;
    const hasOddGroup = groups > 1 && groups % 2 === 1;
    const isAlone = playoffs.length < 2 && !consolation && !hasOddGroup;
    const isWide = isAlone || rounds.length > HALF_WIDTH_MAX.rounds;
    return [{id, kind: `card bracket ${isWide ? 'wide' : ''}`, content}];
  }
  if (key === 'single') {
    return [
      {
        id,
        kind: 'card wide',
        content: <MatchList title={title} matches={matches} />,
      },
    ];
  }
  if (tables.length === 0) {
    const kind = `paper cross ${rounds.length >= HALF_WIDTH_MAX.rows ? 'wide' : ''}`;
    return [
      {id, kind, content: <BlankCrossTable title={title} matches={matches} />},
    ];
  }
  return tables.flatMap(table => [
    standingsPart(board, table),
    {
      id: `cross-${table.key}`,
      kind: `card cross ${table.rows.length > HALF_WIDTH_MAX.rows ? 'wide' : ''}`,
      content: <CrossTable table={table} />,
    },
  ]);
}

function roundParts(
  {state, view, inPlay, waiting}: Board,
  schedule: Schedule,
): Part[] {
  const {key, rounds, thirdPlace} = schedule;
  const current = [...inPlay, waiting[0]];
  const stage =
    view.schedules().length > 1 && key !== 'single' && schedule.title;
  return rounds
    .concat(
      thirdPlace ? {title: view.round(thirdPlace), matches: [thirdPlace]} : [],
    )
    .map(({title, resting, matches}, index) => ({
      id: `round-${key}-${index}`,
      kind: 'card wide round',
      content: (
        <details
          open={
            state.matches.length <= UNFOLDED_MATCHES_MAX ||
            matches.some(match => current.includes(match))
          }>
          <summary>
            {dotted(stage, title)} <small class="soft">{resting}</small>
          </summary>
          <div class="matches">
            {sortBy(matches, 'startsAt', 'court', 'number').map(
              match => match.outcome !== 'bye' && <MatchCard match={match} />,
            )}
          </div>
        </details>
      ),
    }));
}

export function pageParts(board: Board): Part[] {
  const {state, view, t} = board;
  const heading = {id: 'heading', kind: 'wide', content: <Heading />};
  const announcement = {
    id: 'announcement',
    kind: 'wide',
    content: <Announcement />,
  };
  const myTeam = {
    id: 'my-team',
    kind: 'card wide',
    content: entrantsOf(state)[0] && <MyTeam />,
  };
  const about = {id: 'about', kind: 'card wide', content: <About />};
  if (state.matches.length === 0) {
    return [
      heading,
      announcement,
      myTeam,
      {id: 'entrants', kind: 'card wide', content: <BeforeDraw />},
      about,
    ];
  }
  const ranking = finalRanking(board);
  return [
    heading,
    announcement,
    {id: 'contents', kind: 'wide', content: <Contents />},
    myTeam,
    ...matchListParts(board),
    {id: 'stages', kind: 'wide', content: <h2>{stagesTitle(board)}</h2>},
    ...(ranking?.layout === 'ranking' ? [standingsPart(board, ranking)] : []),
    ...splitStages(board)
      .flat()
      .flatMap(schedule => stageParts(board, schedule)),
    {
      id: 'fixtures',
      kind: 'wide',
      content: <h2>{t('spectators.fixtures')}</h2>,
    },
    ...view.schedules().flatMap(schedule => roundParts(board, schedule)),
    ...timetableParts(board),
    about,
  ];
}
