/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type {Match} from '@hitoase/contract/matches';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import type {VNode} from 'preact';
import {useBoard, type Board} from './board';
import {InPlayMark, Sides} from './MatchCard';

export const COURTS_ACROSS = 4;
/** The width of a name with one court across, with two, and so on. */
const NAME_WIDTHS = [48, 30, 24, 22];

/** Every match in play, and the coming one on each idle court. With no timetable, the next few. */
export function matchesOnCourt({inPlay, waiting}: Board): Match[] {
  const idle = uniqBy(waiting, 'court').filter(
    ({court}) => court && !inPlay.some(match => match.court === court),
  );
  const placed = sortBy([...inPlay, ...idle], 'court');
  const unplaced = waiting.filter(({court}) => !court);
  return [...placed, ...unplaced].slice(
    0,
    Math.max(placed.length, COURTS_ACROSS),
  );
}

function Court({match, width}: {match: Match; width: number}): VNode {
  const {view, t, inPlay, waiting, shortTime} = useBoard();
  const {court} = match;
  const next = waiting.find(
    other => court && other.court === court && other !== match,
  );
  return (
    <article
      class={inPlay.includes(match) ? 'card court playing' : 'card court'}>
      <header>
        <h2>{view.court(match) ?? view.title(match)}</h2>
        <span class="phase soft">{view.phase(match)}</span>
        <InPlayMark match={match} />
        {!inPlay.includes(match) && <time>{shortTime(match.startsAt)}</time>}
      </header>
      <Sides match={match} width={width} />
      <footer class="soft">
        <p>{view.referee(match, width)}</p>
        {next && (
          <p>
            <span>
              {t('spectators.next')} {shortTime(next.startsAt)}
            </span>{' '}
            {view.side(next, 'home', width * 0.65)} {t('fixtures.versus')}{' '}
            {view.side(next, 'away', width * 0.65)}
          </p>
        )}
      </footer>
    </article>
  );
}

export function Courts({
  matches,
  across,
}: {
  matches: Match[];
  across: number;
}): VNode {
  const width = Number(NAME_WIDTHS[across - 1]);
  return (
    <div class={`courts across-${across}`}>
      {matches.map(match => (
        <Court match={match} width={width} />
      ))}
    </div>
  );
}
