import {recruitingRoutes} from '@hitoase/contract/recruiting';
import {inviteRoutes, teamRoutes} from '@hitoase/contract/teams';
import {idsOf} from '../../platform/database/ids';
import {onlyPage, pageByTime} from '../../platform/database/pages';
import type {Platform} from '../../platform/platform';
import * as invites from './invites';
import {
  deleteExpiredLinks,
  selectCandidates,
  selectOpenInvites,
  selectReceived,
} from './invites.queries';
import * as members from './members';
import {selectMemberIds} from './members.queries';
import {selectTeam, selectTeams} from './queries';
import * as recruiting from './recruiting';
import {
  selectApplicants,
  selectPublicTeam,
  selectRecruiting,
} from './recruiting.queries';

function mountInvites({context, api, jobs}: Platform): void {
  const {db, clock} = context;

  api.serve(inviteRoutes.search, async ({viewer, input}) => {
    await members.assertOwner(db, viewer.id, input.id);
    return onlyPage(await selectCandidates(db, viewer, input.id, input.q));
  });
  api.serve(inviteRoutes.sent, async ({viewer, input}) => {
    await members.assertOwner(db, viewer.id, input.id);
    return selectOpenInvites(db, viewer, input.id, clock.now());
  });
  api.serve(inviteRoutes.invite, ({viewer, input}) =>
    invites.invitePerson(context, viewer.id, input),
  );
  api.serve(inviteRoutes.withdraw, ({viewer, input}) =>
    invites.withdrawInvite(context, viewer.id, input),
  );
  api.serve(inviteRoutes.received, async ({viewer}) =>
    onlyPage(await selectReceived(db, viewer)),
  );
  api.serve(inviteRoutes.accept, ({viewer, input}) =>
    invites.joinTeam(context, viewer, input.id, 'invite'),
  );

  api.serve(inviteRoutes.createLink, ({viewer, input}) =>
    invites.createLink(context, viewer.id, input.id),
  );
  api.serve(inviteRoutes.revokeLinks, ({viewer, input}) =>
    invites.revokeLinks(context, viewer.id, input.id),
  );
  api.serve(inviteRoutes.previewLink, ({viewer, input}) =>
    invites.previewLink(context, viewer, input.token),
  );
  api.serve(inviteRoutes.joinByLink, async ({viewer, input}) => {
    const {id} = await invites.previewLink(context, viewer, input.token);
    return invites.joinTeam(context, viewer, id, 'link');
  });
  jobs.everyMinute(() => deleteExpiredLinks(db, clock.now()));
}

function mountRecruiting({context, api}: Platform): void {
  const {db} = context;

  api.serve(recruitingRoutes.list, async ({viewer, input}) =>
    pageByTime(
      await selectRecruiting(db, viewer, input),
      ({recruitingSince}) => recruitingSince,
    ),
  );
  api.serve(recruitingRoutes.read, ({viewer, input}) =>
    selectPublicTeam(db, viewer, input.id),
  );
  api.serve(recruitingRoutes.request, ({viewer, input}) =>
    recruiting.requestToJoin(context, viewer, input.id),
  );
  api.serve(recruitingRoutes.applicants, async ({viewer, input}) => {
    await members.assertOwner(db, viewer.id, input.id);
    return pageByTime(
      await selectApplicants(db, viewer, input),
      ({requestedAt}) => requestedAt,
    );
  });
  api.serve(recruitingRoutes.accept, ({viewer, input}) =>
    recruiting.acceptRequest(context, viewer.id, input),
  );
  api.serve(recruitingRoutes.decline, ({viewer, input}) =>
    recruiting.declineRequest(context, viewer.id, input),
  );
}

/** Changes that also touch tournaments or events are workflows. */
export function mountTeams(platform: Platform): void {
  const {context, api, sockets, topics} = platform;

  api.serve(teamRoutes.mine, async ({viewer}) =>
    onlyPage(await selectTeams(context.db, viewer)),
  );
  api.serve(teamRoutes.read, ({viewer, input}) =>
    selectTeam(context.db, viewer, input.id),
  );
  mountInvites(platform);
  mountRecruiting(platform);

  topics.onAll(members.teamChanged, async teams => {
    const membersOf = await selectMemberIds(context.db, idsOf(teams));
    for (const {id, inviteeIds = []} of teams) {
      const userIds = inviteeIds.concat(membersOf(id));
      sockets.emitToUsers(userIds, 'team:changed', {teamId: id});
    }
  });
  topics.on(members.membersDropped, ({id: teamId, conversationId, userIds}) =>
    sockets.emitToUsers(userIds, 'membership:removed', {
      teamId,
      conversationId,
    }),
  );
}
