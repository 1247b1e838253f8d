// Brings what version 1.0.0 saved on the phone up to today's shapes.
import {drawMatches} from '@hitoase/contract/competition/draw';
import {recompute} from '@hitoase/contract/competition/recompute';
import {DEFAULT_RULES} from '@hitoase/contract/competition/rules';
import {toLanguage} from '@hitoase/contract/languages';
import {
  entrantsOf,
  type LiveTournament,
  type Tournament,
} from '@hitoase/contract/tournamentState';
import type {PersistedClient} from '@tanstack/react-query-persist-client';
import {liveCardOf} from '../../translations/tournament/liveCard';
import {translator} from '../../translations/translator';

/** Its draw is made again, which gives the same matches with their sources. */
function withStages(old: Tournament): Tournament {
  const ids = old.matches.map(({id}) => id);
  const plan = {...old, rules: DEFAULT_RULES};
  const drawn = old.drawRevision
    ? drawMatches(plan, entrantsOf(old).length, () => ids.shift() ?? '')
    : [];
  const order = old.standings.map(({teamId}) => teamId);
  const tournament: Tournament = {
    ...plan,
    entriesCloseAt: null,
    feeYen: null,
    description: '',
    genderCondition: 'any',
    levelNote: null,
    photos: [],
    // Only its organiser was sent the teams' owners.
    canScore: Boolean(old.teamOwnerIds),
    playoffsStarted: false,
    finishedEarly: false,
    timetable: null,
    matchDays: null,
    tieOrders: [],
    placings: [],
    matches: drawn.map((match, index) => ({...match, ...old.matches[index]})),
    entries: old.entries.map(entry => ({
      ...entry,
      guest: false,
      missedDraw: false,
      nameRank: order.indexOf(entry.teamId) + 1 || null,
      withdrawnAt: null,
      withdrawnInPlayoffs: false,
      annulled: false,
    })),
  };
  const {standings, placings} = recompute({...tournament, status: 'running'});
  return {...tournament, standings, placings};
}

export function upgradeSavedCache(client: PersistedClient): PersistedClient {
  const {queries} = client.clientState;
  for (const {queryKey, state} of queries) {
    const data = state.data as Tournament;
    if (queryKey[0] === 'tournaments' && data.matches && !data.rules) {
      state.data = withStages(data);
    }
  }
  // A card under "Live now" used to be drawn from its whole tournament.
  const withCard = (listed: LiveTournament): LiveTournament[] => {
    const whole = queries.find(({queryKey}) => queryKey[2] === listed.id)?.state
      .data;
    const language = toLanguage(translator.language);
    return whole
      ? [{...listed, ...liveCardOf(whole as Tournament, language, Date.now())}]
      : [];
  };
  for (const {queryKey, state} of queries) {
    if (queryKey[0] === 'tournaments' && queryKey[2] === 'live') {
      state.data = (state.data as LiveTournament[]).flatMap(listed =>
        listed.progress ? listed : withCard(listed),
      );
    }
  }
  return client;
}
