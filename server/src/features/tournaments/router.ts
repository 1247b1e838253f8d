import {tournamentRoutes as routes} from '@hitoase/contract/tournaments';
import {onlyPage, pageByTime} from '../../platform/database/pages';
import type {Platform} from '../../platform/platform';
import {serveFeed} from './feed';
import {stateToJson} from './matchCache';
import {
  lockTournamentOfMatch as byMatch,
  selectHistory,
  selectLive,
  selectOfTeam,
} from './queries';
import {cancel, edit} from './rules/details';
import {draw, undoDraw} from './rules/draw';
import {decideEntry, pullOut, reinstate, withdraw} from './rules/entries';
import {clearResult, saveScore, saveWalkover} from './rules/results';
import {fillTimetable, moveMatch} from './rules/timetable';
import {createTournament, organise, readTournament} from './service';
import {enterTeam, takeTeamOut} from './teams';

export function mountTournaments(platform: Platform): void {
  const {context, api} = platform;
  const {db, clock} = context;

  api.serve(routes.create, ({viewer, input}) =>
    createTournament(context, viewer, input),
  );
  api.serve(
    routes.read,
    ({viewer, input}) => readTournament(context, viewer, input.id),
    stateToJson,
  );
  api.serve(routes.live, async ({viewer, input}) =>
    onlyPage(await selectLive(db, viewer.id, input, clock.now())),
  );
  api.serve(routes.ofTeam, async ({viewer, input}) =>
    pageByTime(
      await selectOfTeam(db, viewer.id, input),
      ({startsAt}) => startsAt,
    ),
  );
  api.serve(routes.matchHistory, async ({viewer, input}) =>
    onlyPage(await selectHistory(db, viewer.id, input.id)),
  );

  api.serve(routes.enter, ({viewer, input}) =>
    enterTeam(context, viewer, input),
  );
  api.serve(routes.pullOut, call => takeTeamOut(context, call, pullOut));
  api.serve(routes.withdraw, call => takeTeamOut(context, call, withdraw));

  api.serve(routes.edit, call => organise(context, call, edit));
  api.serve(routes.cancel, call => organise(context, call, cancel));
  api.serve(routes.decideEntry, call => organise(context, call, decideEntry));
  api.serve(routes.reinstate, call => organise(context, call, reinstate));
  api.serve(routes.draw, call => organise(context, call, draw));
  api.serve(routes.undoDraw, call => organise(context, call, undoDraw));
  api.serve(routes.fillTimetable, call =>
    organise(context, call, fillTimetable),
  );
  api.serve(routes.saveScore, call =>
    organise(context, call, saveScore, byMatch),
  );
  api.serve(routes.saveWalkover, call =>
    organise(context, call, saveWalkover, byMatch),
  );
  api.serve(routes.clearResult, call =>
    organise(context, call, clearResult, byMatch),
  );
  api.serve(routes.moveMatch, call =>
    organise(context, call, moveMatch, byMatch),
  );

  serveFeed(platform);
}
