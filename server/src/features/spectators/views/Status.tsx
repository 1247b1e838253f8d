/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import {isBeingPlayed} from '@hitoase/contract/liveScores';
import type {VNode} from 'preact';
import {useBoard} from './board';

/** The style sheet shows Live only while connected, and Reconnecting only while not. */
export function Status(): VNode {
  const {state, t, now} = useBoard();
  const {status} = state;
  return (
    <p role="status">
      {isBeingPlayed(state, now) && (
        <span class="tag live">{t('states.live')}</span>
      )}
      {(status === 'finished' || status === 'cancelled') && (
        <span class={`tag ${status}`}>{t(`tournament.tags.${status}`)}</span>
      )}
      <span class="tag reconnecting">{t('states.reconnecting')}</span>
    </p>
  );
}

export function Champion(): VNode | false {
  const {state, view, t} = useBoard();
  return (
    state.championTeamId !== null && (
      <p class="champion">
        {t('tournament.tags.champion')}{' '}
        <strong>{view.name(state.championTeamId)}</strong>
      </p>
    )
  );
}
