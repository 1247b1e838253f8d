/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import {
  hasLost,
  hasWon,
  sides,
  type Match,
  type Side,
} from '@hitoase/contract/matches';
import type {VNode} from 'preact';
import {dotted} from '../../../../../translations/formats';
import {sideScore} from '../../../../../translations/tournament/scores';
import {useBoard} from './board';
import {Entrant} from './Entrant';

const resultClassOf = (match: Match, side: Side): string =>
  hasWon(match, side) ? ' won' : hasLost(match, side) ? ' lost' : '';

/** Marks the place where the page's script writes one part of a score in play. */
export const liveSlot = (
  match: Match,
  field: Side | 'earlierSets',
): object => ({
  'data-match': match.id,
  'data-live': field,
});

/** A line for each side. Given a width, names are cut to it. */
export function Sides({match, width}: {match: Match; width?: number}): VNode[] {
  const {view, inPlay} = useBoard();
  return sides.map(side => (
    <p class={`side${resultClassOf(match, side)}`}>
      <Entrant teamId={match[`${side}TeamId`]}>
        {view.side(match, side, width)}
      </Entrant>
      {inPlay.includes(match) ? (
        <b {...liveSlot(match, side)} />
      ) : (
        <b>{sideScore(match, side)}</b>
      )}
    </p>
  ));
}

export function InPlayMark({match}: {match: Match}): VNode | false {
  const {t, inPlay} = useBoard();
  return (
    inPlay.includes(match) && (
      <>
        <span class="sets soft" {...liveSlot(match, 'earlierSets')} />
        <em class="in-play">{t('fixtures.inPlay')}</em>
      </>
    )
  );
}

interface Props {
  match: Match;
  /** Its round, where no heading above it says so. */
  round?: string | false;
}

export function MatchCard({match, round}: Props): VNode {
  const {view, now, inPlay} = useBoard();
  const playing = inPlay.includes(match);
  return (
    <article
      class={playing ? 'match playing' : 'match'}
      data-number={match.number}
      data-version={match.version}>
      <header>
        <span class="soft">
          {dotted(
            round,
            view.caption(match),
            !playing && view.playState(match, now),
          )}
        </span>
        <InPlayMark match={match} />
      </header>
      <Sides match={match} />
    </article>
  );
}
