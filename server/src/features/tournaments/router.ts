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
  asScorekeeper,
  asOrganiser,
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
  api.serve(routes.cancel, call => asOrganiser(context, call, cancel));
  api.serve(routes.decideEntry, call =>
    asOrganiser(context, call, decideEntry),
  );
  api.serve(routes.reinstate, call => asOrganiser(context, call, reinstate));
  api.serve(routes.addGuests, call => asOrganiser(context, call, addGuests));
  api.serve(routes.renameGuest, call =>
    asOrganiser(context, call, renameGuest),
  );
  api.serve(routes.setSeeds, call => asOrganiser(context, call, setSeeds));
  api.serve(routes.draw, call => asOrganiser(context, call, draw));
  api.serve(routes.undoDraw, call =>
    asOrganiser(context, call, async (state, {id}, _, tx) =>
      undoDraw(state, await selectEnteredTeams(tx, id)),
    ),
  );
  api.serve(routes.setTieOrder, call =>
    asOrganiser(context, call, setTieOrder),
  );
  api.serve(routes.startPlayoffs, call =>
    asOrganiser(context, call, startPlayoffs),
  );
  api.serve(routes.finishEarly, call =>
    asOrganiser(context, call, finishEarly),
  );
  api.serve(routes.resume, call => asOrganiser(context, call, resume));
  api.serve(routes.fillTimetable, async call => {
    await context.limiter.spend(TIMETABLE_LIMIT, call.viewer.id);
    return asOrganiser(context, call, fillTimetable);
  });
  api.serve(routes.scorePoint, ({viewer, input}) =>
    scorePoint(context, viewer.id, input),
  );
  api.serve(routes.dropLive, call => asScorekeeper(context, call, dropLive));
  api.serve(routes.saveScore, call => asScorekeeper(context, call, saveScore));
  api.serve(routes.saveWalkover, call =>
    asScorekeeper(context, call, saveWalkover),
  );
  api.serve(routes.delay, call => asOrganiser(context, call, delay, byMatch));
  api.serve(routes.clearResult, call =>
    asScorekeeper(context, call, clearResult),
  );
  api.serve(routes.moveMatch, call =>
    asOrganiser(context, call, moveMatch, byMatch),
  );

  serveFeed(platform, spectatorBaseUrl(context.site));
}
