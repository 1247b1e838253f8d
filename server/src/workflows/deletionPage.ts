// Google Play asks for a way to delete an account without the app. The forms
// carry the password and no cookie, so they need no CSRF token.
import {DELETION_PATH} from '@hitoase/contract/about';
import {accountRoutes} from '@hitoase/contract/accounts';
import {errorStatuses} from '@hitoase/contract/errors';
import {urlencoded, type Request} from 'express';
import {z} from 'zod';
import {chosenLanguage, sendAboutPage} from '../features/about/frame';
import {confirmReset, requestReset} from '../features/accounts/passwordReset';
import {checkCredentials} from '../features/accounts/signIn';
import type {Platform} from '../platform/platform';
import {explain} from '../platform/refusal';

type Step = 'ask' | 'reset' | 'changed' | 'done';

const posted = z.object({
  action: z.enum(['delete', 'mail-code', 'set-password']),
  email: z.string().catch(''),
  code: z.string().catch(''),
});

export function serveDeletionPage(
  {context, api}: Platform,
  erase: (userId: string) => Promise<void>,
): void {
  async function act(
    action: z.output<typeof posted>['action'],
    request: Request,
  ): Promise<Step> {
    const ip = String(request.ip);
    if (action === 'mail-code') {
      const {email} = accountRoutes.requestReset.input.parse(request.body);
      await requestReset(context, email, ip);
      return 'reset';
    }
    if (action === 'set-password') {
      const reset = accountRoutes.confirmReset.input.parse(request.body);
      await confirmReset(context, reset);
      return 'changed';
    }
    const credentials = accountRoutes.signIn.input.parse(request.body);
    const {id} = await checkCredentials(context, credentials, ip);
    await erase(id);
    return 'done';
  }

  api.router.get(DELETION_PATH, (_, response) =>
    sendAboutPage(context, response, 'delete-account', {step: 'ask'}),
  );
  api.router.post(DELETION_PATH, urlencoded(), async (request, response) => {
    const {action, ...typed} = posted.parse(request.body);
    const show = (data: object): void =>
      sendAboutPage(context, response, 'delete-account', {...typed, ...data});
    try {
      show({step: await act(action, request)});
    } catch (cause) {
      const {error} = explain(cause, chosenLanguage(request), context.log);
      response.status(errorStatuses[error.code]);
      show({step: action === 'set-password' ? 'reset' : 'ask', error});
    }
  });
}
