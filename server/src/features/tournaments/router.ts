import {tournamentRoutes as routes} from '@hitoase/contract/tournaments';
import {onlyPage, pageByTime} from '../../platform/database/pages';
import type {Limit} from '../../platform/limiter';
import type {Platform} from '../../platform/platform';
import {serveFeed} from './feed';
import {createTournament, editTournament} from './hosting';
import {listLive} from './liveNow';
import {scorePoint} from './points';
import {
  lockTournamentOfMatch as byMatch,
  selectEnteredTeams,
  selectHistory,
  selectOfTeam,
} from './queries';
import {
  applyAsScorekeeper,
  applyAsOrganiser,
  readTournament,
  spectatorBaseUrl,
} from './service';
import {enterTeam, takeTeamOut} from './teams';
import {cancel} from './transitions/details';
import {draw, setSeeds, undoDraw} from './transitions/draw';
import {decideEntry, pullOut} from './transitions/entries';
import {addGuests, renameGuest} from './transitions/guests';
import {
  clearResult,
  dropLive,
  saveScore,
  saveWalkover,
} from './transitions/results';
import {
  finishEarly,
  resume,
  setTieOrder,
  startPlayoffs,
} from './transitions/stages';
import {delay, fillTimetable, moveMatch} from './transitions/timetable';
import {reinstate, withdraw} from './transitions/withdrawals';

/** Laying out a large league holds up the whole process for a moment. */
const TIMETABLE_LIMIT: Limit = {name: 'timetables', uses: 20, minutes: 1};

export function mountTournaments(platform: Platform): void {
  const {context, api} = platform;
  const {db} = context;

  api.serve(routes.create, ({viewer, input}) =>
    createTournament(context, viewer, input),
  );
  api.serve(routes.read, ({viewer, input}) =>
    readTournament(context, viewer, input.id),
  );
  api.serve(routes.live, async ({viewer, input, language}) =>
    onlyPage(await listLive(context, viewer.id, input, language)),
  );
  api.serve(routes.ofTeam, async ({viewer, input}) =>
    pageByTime(
      await selectOfTeam(db, viewer.id, input),
      ({startsAt}) => startsAt,
    ),
  );
  api.serve(routes.matchHistory, async ({viewer, input}) =>
    onlyPage(await selectHistory(db, viewer, input.id)),
  );

  api.serve(routes.enter, ({viewer, input}) =>
    enterTeam(context, viewer, input),
  );
  api.serve(routes.pullOut, call => takeTeamOut(context, call, pullOut));
  api.serve(routes.withdraw, call => takeTeamOut(context, call, withdraw));

  api.serve(routes.edit, ({viewer, input}) =>
    editTournament(context, viewer, input),
  );
  api.serve(routes.cancel, call => applyAsOrganiser(context, call, cancel));
  api.serve(routes.decideEntry, call =>
    applyAsOrganiser(context, call, decideEntry),
  );
  api.serve(routes.reinstate, call =>
    applyAsOrganiser(context, call, reinstate),
  );
  api.serve(routes.addGuests, call =>
    applyAsOrganiser(context, call, addGuests),
  );
  api.serve(routes.renameGuest, call =>
    applyAsOrganiser(context, call, renameGuest),
  );
  api.serve(routes.setSeeds, call => applyAsOrganiser(context, call, setSeeds));
  api.serve(routes.draw, call => applyAsOrganiser(context, call, draw));
  api.serve(routes.undoDraw, call =>
    applyAsOrganiser(context, call, async (state, {id}, _, tx) =>
      undoDraw(state, await selectEnteredTeams(tx, id)),
    ),
  );
  api.serve(routes.setTieOrder, call =>
    applyAsOrganiser(context, call, setTieOrder),
  );
  api.serve(routes.startPlayoffs, call =>
    applyAsOrganiser(context, call, startPlayoffs),
  );
  api.serve(routes.finishEarly, call =>
    applyAsOrganiser(context, call, finishEarly),
  );
  api.serve(routes.resume, call => applyAsOrganiser(context, call, resume));
  api.serve(routes.fillTimetable, async call => {
    await context.limiter.spend(TIMETABLE_LIMIT, call.viewer.id);
    return applyAsOrganiser(context, call, fillTimetable);
  });
  api.serve(routes.scorePoint, ({viewer, input}) =>
    scorePoint(context, viewer.id, input),
  );
  api.serve(routes.dropLive, call =>
    applyAsScorekeeper(context, call, dropLive),
  );
  api.serve(routes.saveScore, call =>
    applyAsScorekeeper(context, call, saveScore),
  );
  api.serve(routes.saveWalkover, call =>
    applyAsScorekeeper(context, call, saveWalkover),
  );
  api.serve(routes.delay, call =>
    applyAsOrganiser(context, call, delay, byMatch),
  );
  api.serve(routes.clearResult, call =>
    applyAsScorekeeper(context, call, clearResult),
  );
  api.serve(routes.moveMatch, call =>
    applyAsOrganiser(context, call, moveMatch, byMatch),
  );

  serveFeed(platform, spectatorBaseUrl(context.site));
}
