import {accountRoutes} from '@hitoase/contract/accounts';
import {MAIL_LANE} from '../../platform/jobs';
import type {Platform} from '../../platform/platform';
import {changePassword} from './ownPassword';
import {
  confirmReset,
  mailResetCode,
  requestReset,
  resetMailJob,
} from './passwordReset';
import {readUser, updateUser} from './profile';
import {deleteExpiredResets} from './queries';
import {signIn} from './signIn';
import {signUp} from './signUp';
import {countLogin} from './streak';

export function mountAccounts({context, api, jobs}: Platform): void {
  api.serve(accountRoutes.signUp, call => signUp(context, call.input, call));
  api.serve(accountRoutes.signIn, ({input, ip}) => signIn(context, input, ip));
  api.serve(accountRoutes.requestReset, ({input, ip}) =>
    requestReset(context, input.email, ip),
  );
  api.serve(accountRoutes.confirmReset, ({input}) =>
    confirmReset(context, input),
  );
  api.serve(accountRoutes.me, ({viewer}) => readUser(context, viewer));
  api.serve(accountRoutes.update, ({viewer, input}) =>
    updateUser(context, viewer, input),
  );
  api.serve(accountRoutes.visit, ({viewer}) =>
    context.db.transaction(tx => countLogin(tx, viewer.id)),
  );
  api.serve(accountRoutes.changePassword, ({viewer, input}) =>
    changePassword(context, viewer, input),
  );

  jobs.work(
    resetMailJob,
    ({emailIndex}) => mailResetCode(context, emailIndex),
    MAIL_LANE,
  );
  jobs.everyMinute(() => deleteExpiredResets(context.db, context.clock.now()));
}
