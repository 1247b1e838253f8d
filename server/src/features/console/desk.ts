import type {Request, RequestHandler, Response} from 'express';
import type {Context} from '../../platform/context';
import {sendPage} from '../../platform/http/pages';
import {deadlineOf} from './deadlines';
import {NOTE_MAX} from './forms';
import {countFlagged} from './images.queries';
import type {Moderator} from './queries';
import {countReports} from './reports.queries';
import {csrfTokenFor, moderatorOf} from './sessions';

type Work<Result> = (request: Request, moderator: Moderator) => Promise<Result>;

/** Makes the handlers that only a moderator reaches; others are sent to sign in. */
export interface Desk {
  /** Shows a template of views/console, inside the navigation. */
  page(view: string, load: Work<object>): RequestHandler;
  /** Takes a form, and goes on to the address that `act` gives. */
  form(act: Work<string>): RequestHandler;
}

export function createDesk(context: Context): Desk {
  const guarded =
    (
      answer: (response: Response, moderator: Moderator) => Promise<void>,
    ): RequestHandler =>
    async (request, response) => {
      const moderator = await moderatorOf(context, request);
      return moderator
        ? answer(response, moderator)
        : response.redirect(303, '/console/sign-in');
    };

  async function loadWaiting(moderator: Moderator): Promise<object> {
    const now = context.clock.now();
    const tallies = await countReports(context.db, moderator, now);
    const {count: flagged} = await countFlagged(context.db);
    return {
      tallies,
      waiting: {reports: tallies.open, flagged},
      deadline: (createdAt: string) => deadlineOf(createdAt, now),
    };
  }

  return {
    page: (view, load) =>
      guarded(async (response, moderator) =>
        sendPage(response, `console/${view}`, {
          view,
          moderator,
          csrfToken: csrfTokenFor(context, response),
          noteMax: NOTE_MAX,
          ...(await loadWaiting(moderator)),
          ...(await load(response.req, moderator)),
        }),
      ),
    form: act =>
      guarded(async (response, moderator) =>
        response.redirect(303, await act(response.req, moderator)),
      ),
  };
}
