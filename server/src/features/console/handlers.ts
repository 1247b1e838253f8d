import type {Request, RequestHandler} from 'express';
import {z} from 'zod';
import type {Context} from '../../platform/context';
import {sendPage} from '../../platform/http/pages';
import {deadlineOf} from './deadlines';
import {returnPathOf, NOTE_MAX, repeated} from './forms';
import {countFlagged} from './images.queries';
import {outcomes, type Outcome} from './outcomes';
import type {Moderator} from './queries';
import {countReports} from './reports.queries';
import {csrfTokenFor, moderatorOf} from './sessions';

type Work<Result> = (request: Request, moderator: Moderator) => Promise<Result>;

/** Makes the handlers that only a moderator reaches; others are sent to sign in. */
export interface ModeratorHandlers {
  /** Shows a template of views/console, inside the navigation. */
  page(view: string, load: Work<object>): RequestHandler;
  /** Takes a form, and goes on to the address that `act` gives. */
  form(act: Work<string>): RequestHandler;
}

const outcomeList = repeated(z.enum(outcomes));

/** The same address, with its `outcome` parameters replaced by these. */
export function withOutcomes(address: string, said: Outcome[]): string {
  const [path = '', search] = address.split('?');
  const query = new URLSearchParams(search);
  query.delete('outcome');
  said.forEach(outcome => query.append('outcome', outcome));
  return query.size > 0 ? `${path}?${query.toString()}` : path;
}

const signInPath = (back?: string): string =>
  back
    ? `/console/sign-in?back=${encodeURIComponent(back)}`
    : '/console/sign-in';

export function createHandlers(context: Context): ModeratorHandlers {
  async function loadWaiting(moderator: Moderator): Promise<object> {
    const now = context.clock.now();
    const counts = await countReports(context.db, moderator, now);
    const {count: flagged} = await countFlagged(context.db);
    return {
      counts,
      waiting: {reports: counts.open, flagged},
      deadline: (createdAt: string) => deadlineOf(createdAt, now),
    };
  }

  return {
    page: (view, load) => async (request, response) => {
      const moderator = await moderatorOf(context, request);
      const back = withOutcomes(request.originalUrl, []);
      if (!moderator) {
        return response.redirect(303, signInPath(back));
      }
      sendPage(response, `console/${view}`, {
        view,
        moderator,
        back,
        outcomes: outcomeList.parse(request.query.outcome),
        csrfToken: csrfTokenFor(context, response),
        noteMax: NOTE_MAX,
        ...(await loadWaiting(moderator)),
        ...(await load(request, moderator)),
      });
    },
    form: act => async (request, response) => {
      const moderator = await moderatorOf(context, request);
      response.redirect(
        303,
        moderator
          ? await act(request, moderator)
          : signInPath(returnPathOf(request.body)),
      );
    },
  };
}
