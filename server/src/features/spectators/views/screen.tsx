/** @jsxRuntime automatic */
/** @jsxImportSource preact */
// The big screen. What doesn't fit at once is cut into pages, which its script turns.
import type {Match} from '@hitoase/contract/matches';
import chunk from 'lodash/chunk';
import type {VNode} from 'preact';
import {dotted} from '../../../../../translations/formats';
import {bracketLines} from '../../../../../translations/tournament/bracketLines';
import type {Schedule} from '../../../../../translations/tournament/schedules';
import type {Table} from '../../../../../translations/tournament/tables';
import {About, BeforeDraw} from './About';
import {Announcement} from './Announcement';
import {useBoard, type Board, type Part} from './board';
import {Courts, COURTS_ACROSS, matchesOnCourt} from './Courts';
import {LineBracket} from './LineBracket';
import {MatchCard} from './MatchCard';
import {finalRanking, matchesOf, splitStages, tablesOf} from './stages';
import {Standings} from './Standings';
import {Champion, Status} from './Status';

/** Half a page, or all of one. */
interface Panel {
  wide?: boolean;
  content: VNode;
}

/** How many names fit down a panel, under the row of courts and without it. */
const ROWS = {short: 8, tall: 16};
const ROWS_PER_MATCH = 4;
const COURTS_PER_PAGE = 9;
const MAIN_COLUMNS = ['played', 'difference', 'points'];

/** Cuts a list into as few pieces as will fit, of about one length. */
const evenChunks = <Item,>(items: Item[], most: number): Item[][] =>
  chunk(items, Math.ceil(items.length / Math.ceil(items.length / most)));

const namesIn = (schedule: Schedule): number =>
  schedule.layout === 'bracket' ? bracketLines(schedule).leaves.length : 0;

const tablePanels = ({view}: Board, table: Table, height: number): Panel[] =>
  evenChunks(table.rows, height).map(rows => ({
    content: (
      <Standings
        table={{...table, rows}}
        columns={view.columns().filter(({key}) => MAIN_COLUMNS.includes(key))}
        width={24}
      />
    ),
  }));

function stagePanels(
  board: Board,
  schedule: Schedule,
  height: number,
): Panel[] {
  const {key, title, layout, thirdPlace} = schedule;
  const cardOf = (match: Match): VNode => (
    <MatchCard match={match} round={board.view.phase(match)} />
  );
  if (layout === 'bracket') {
    const folded = namesIn(schedule) > height * 0.75;
    const content = (
      <>
        <h2>{title}</h2>
        <LineBracket schedule={schedule} width={24} folded={folded} />
        {thirdPlace && <div class="third">{cardOf(thirdPlace)}</div>}
      </>
    );
    return [{wide: folded, content}];
  }
  return key === 'single'
    ? evenChunks(matchesOf(schedule), height / ROWS_PER_MATCH).map(matches => ({
        content: <div class="matches">{matches.map(cardOf)}</div>,
      }))
    : tablesOf(board, schedule).flatMap(table =>
        tablePanels(board, table, height),
      );
}

/** Two panels to a page, in order. */
function paginate(panels: Panel[]): VNode[][] {
  const pages: Panel[][] = [];
  for (const panel of panels) {
    const last = pages.at(-1);
    if (last?.length === 1 && !last[0]?.wide && !panel.wide) {
      last.push(panel);
    } else {
      pages.push([panel]);
    }
  }
  return pages.map(page =>
    page.map(({content}) => <div class="card panel">{content}</div>),
  );
}

function Heading(): VNode {
  const {state, view, days} = useBoard();
  const {stage, played} = view.progress();
  return (
    <>
      <h1>{state.name}</h1>
      <Status />
      <p class="soft">
        {dotted(
          days,
          state.venue,
          state.status === 'running' && dotted(stage, played),
        )}
      </p>
    </>
  );
}

export function screenParts(board: Board): Part[] {
  const {state, t, qrCode} = board;
  const [stages] = splitStages(board);
  const onCourt = matchesOnCourt(board);
  // Many courts, or a bracket that needs the whole height, make the courts a page.
  const courtsStay =
    onCourt.length <= COURTS_ACROSS &&
    stages.every(stage => namesIn(stage) <= ROWS.short * 2);
  const height = courtsStay ? ROWS.short : ROWS.tall;
  const ranking = finalRanking(board);

  const pages = [
    ...evenChunks(courtsStay ? [] : onCourt, COURTS_PER_PAGE).map(matches => (
      <Courts
        matches={matches}
        across={matches.length > 4 ? 3 : Math.ceil(matches.length / 2)}
      />
    )),
    ...paginate(
      state.matches.length > 0
        ? [
            ...stages.flatMap(stage => stagePanels(board, stage, height)),
            ...(ranking?.layout === 'ranking'
              ? tablePanels(board, ranking, height)
              : []),
          ]
        : [{content: <BeforeDraw width={26} />}, {content: <About />}],
    ),
  ];

  return [
    {id: 'heading', content: <Heading />},
    {
      id: 'band',
      content:
        courtsStay && onCourt[0] ? (
          <Courts matches={onCourt} across={onCourt.length} />
        ) : (
          <Champion />
        ),
    },
    ...pages.map((content, index) => ({
      id: `page-${index}`,
      kind: 'page',
      content,
    })),
    {
      id: 'invitation',
      kind: 'card',
      content: (
        <>
          <div
            class="qr"
            role="img"
            aria-label={t('spectators.qrCode')}
            dangerouslySetInnerHTML={{__html: qrCode}}
          />
          <p class="soft">{t('spectators.scan')}</p>
          <p class="dots">{pages[1] && pages.map(() => <i />)}</p>
        </>
      ),
    },
    {id: 'announcement', content: <Announcement />},
  ];
}
