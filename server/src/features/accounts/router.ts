import {accountRoutes} from '@hitoase/contract/accounts';
import {MAIL_LANE} from '../../platform/jobs';
import type {Platform} from '../../platform/platform';
import {codeMailJob, mailCode} from './codes';
import {deleteExpiredCodes} from './codes.queries';
import {
  confirmEmail,
  mailOldAddress,
  oldAddressMailJob,
  requestEmailChange,
  requestEmailCode,
} from './email';
import {changePassword} from './ownPassword';
import {confirmReset, requestReset} from './passwordReset';
import {readUser, updateUser} from './profile';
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
  api.serve(accountRoutes.requestEmailCode, ({viewer}) =>
    requestEmailCode(context, viewer),
  );
  api.serve(accountRoutes.requestEmailChange, ({viewer, input}) =>
    requestEmailChange(context, viewer, input),
  );
  api.serve(accountRoutes.confirmEmail, ({viewer, input}) =>
    confirmEmail(context, viewer, input),
  );

  jobs.work(
    codeMailJob,
    (mail, attempt) => mailCode(context, mail, attempt),
    MAIL_LANE,
  );
  jobs.work(oldAddressMailJob, old => mailOldAddress(context, old), MAIL_LANE);
  jobs.everyMinute(() => deleteExpiredCodes(context.db, context.clock.now()));
}
