import {accountRoutes} from '@hitoase/contract/accounts';
import type {Platform} from '../../platform/platform';
import {pruneSessions, refreshSession, revoke, signOut} from './service';

export function mountSessions({context, api, jobs}: Platform): void {
  api.serve(accountRoutes.refresh, ({input}) =>
    refreshSession(context, input.refreshToken),
  );
  api.serve(accountRoutes.signOut, ({viewer}) => signOut(context, viewer));
  api.serve(accountRoutes.revoke, ({input}) =>
    revoke(context, input.refreshToken),
  );

  jobs.everyMinute(() => pruneSessions(context));
}
