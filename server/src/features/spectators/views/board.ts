import type {Announcement} from '@hitoase/contract/announcements';
import {japanDay} from '@hitoase/contract/japanTime';
import type {Language} from '@hitoase/contract/languages';
import {matchesInPlay, waitingMatches} from '@hitoase/contract/liveScores';
import type {Match} from '@hitoase/contract/matches';
import type {TournamentState} from '@hitoase/contract/tournamentState';
import type {TFunction} from 'i18next';
import compact from 'lodash/compact';
import memoize from 'lodash/memoize';
import uniq from 'lodash/uniq';
import {createContext, type ComponentChildren} from 'preact';
import {useContext} from 'preact/hooks';
import {renderSVG} from 'uqr';
import {formatDate} from '../../../../../translations/formats';
import {
  tournamentView,
  type TournamentView,
} from '../../../../../translations/tournament/view';
import {translator} from '../../../../../translations/translator';

/** A tournament as every part of a spectator's display needs it. */
export interface Board {
  state: TournamentState;
  announcement: Announcement | null;
  view: TournamentView;
  t: TFunction;
  language: Language;
  now: number;
  url: string;
  /** The link, as SVG. */
  qrCode: string;
  /** Its day, or its first and last. */
  days: string;
  isOneDay: boolean;
  inPlay: Match[];
  /** Not yet started, soonest first. */
  waiting: Match[];
  /** For a tight spot: the time, or the day where the time would mislead. */
  shortTime(startsAt: string | null): string | null;
}

/** A section that an open page can replace by itself. */
export interface Part {
  id: string;
  /** CSS class names. */
  kind?: string;
  content: ComponentChildren;
}

export function boardOf(
  state: TournamentState,
  announcement: Board['announcement'],
  url: string,
  language: Language,
  now: number,
): Board {
  const today = japanDay(now);
  const times = compact(state.matches.map(match => match.startsAt)).sort();
  const days = uniq(
    [
      times[0] ?? state.startsAt,
      times.at(-1) ?? Date.parse(state.endsAt) - 1,
    ].map(moment => formatDate(moment, 'day', language)),
  );
  const isOneDay = days.length === 1;
  const playable = state.status === 'running' ? state.matches : [];
  const inPlay = matchesInPlay(playable, now);
  return {
    state,
    announcement,
    view: tournamentView(state, language, today),
    t: translator.getFixedT(language),
    language,
    now,
    url,
    qrCode: renderSVG(url, {border: 3, pixelSize: 1}),
    days: days.join(' – '),
    isOneDay,
    inPlay,
    waiting: waitingMatches(playable, now),
    shortTime: memoize(
      (startsAt: string | null) =>
        startsAt &&
        formatDate(
          startsAt,
          isOneDay || japanDay(startsAt) === today ? 'time' : 'monthDayOnly',
          language,
        ),
    ),
  };
}

export const BoardContext = createContext<Board | null>(null);

/** The cast is safe: every part of a display is rendered inside this context. */
export const useBoard = (): Board => useContext(BoardContext) as Board;
