import {errorStatuses} from '@hitoase/contract/errors';
import {
  Router,
  urlencoded,
  type ErrorRequestHandler,
  type Response,
} from 'express';
import helmet from 'helmet';
import {languageOf} from '../../platform/http/api';
import {sendPage} from '../../platform/http/pages';
import {MAIL_LANE} from '../../platform/jobs';
import type {Platform} from '../../platform/platform';
import {explain, Refusal} from '../../platform/refusal';
import {auditLog} from './auditLog';
import {createHandlers} from './handlers';
import type {Enforcer} from './enforcer';
import {returnPathOf} from './forms';
import {imageReview} from './imageReview';
import {deleteExpiredSessions} from './queries';
import {mailReminder, reminderJob, remindModerators} from './reminders';
import {reportReview} from './reportReview';
import {assertOwnForm, csrfTokenFor, signIn, signOut} from './sessions';
import {mailSuspension, suspensionMailJob} from './suspensionMail';
import {userRecords} from './userRecords';

const noScripts = helmet.contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: "'none'",
    styleSrc: "'self'",
    fontSrc: "'self'",
    imgSrc: "'self'",
    formAction: "'self'",
    baseUri: "'none'",
    frameAncestors: "'none'",
  },
});

function sendRefusal(
  response: Response,
  cause: unknown,
  view: string,
  data?: object,
): void {
  const {error} = explain(cause, languageOf(response.req), response.log);
  response.status(errorStatuses[error.code]);
  sendPage(response, view, {...data, problem: error.message});
}

const showProblem: ErrorRequestHandler = (error, _, response, next) =>
  // Express's own errors carry a status, and are left to the app's error handler.
  response.headersSent || 'status' in error
    ? next(error)
    : sendRefusal(response, error, 'console/problem');

export function mountConsole(
  {context, api, jobs}: Platform,
  enforcer: Enforcer,
): void {
  const {db, clock} = context;
  const handlers = createHandlers(context);

  const leave = handlers.form(async request => {
    await signOut(context, request);
    return '/console/sign-in';
  });

  const pages = Router()
    .use(noScripts)
    .post('/{*form}', urlencoded(), (request, _, next) => {
      assertOwnForm(context, request);
      next();
    })
    .get('/', (_, response) => response.redirect('/console/reports'))
    .get('/sign-in', ({query}, response) =>
      sendPage(response, 'console/sign-in', {
        back: returnPathOf(query),
        csrfToken: csrfTokenFor(context, response),
      }),
    )
    .post('/sign-in', (request, response) =>
      signIn(context, request, response).then(
        () => response.redirect(303, returnPathOf(request.body) ?? '/console'),
        (error: unknown) =>
          sendRefusal(response, error, 'console/sign-in', {
            csrfToken: csrfTokenFor(context, response),
            back: returnPathOf(request.body),
            typed: request.body as unknown,
          }),
      ),
    )
    .post('/sign-out', leave)
    .use(reportReview(context, handlers, enforcer))
    .use(userRecords(context, handlers, enforcer))
    .use(auditLog(context, handlers, enforcer))
    .use(imageReview(context, handlers))
    .use(() => {
      throw new Refusal('not-found');
    })
    .use(showProblem);

  api.router.use('/console', pages);
  jobs.work(
    reminderJob,
    reminder => mailReminder(context, reminder),
    MAIL_LANE,
  );
  jobs.work(
    suspensionMailJob,
    suspension => mailSuspension(context, suspension),
    MAIL_LANE,
  );
  jobs.everyMinute(() => remindModerators(context));
  jobs.everyMinute(() => deleteExpiredSessions(db, clock.now()));
}
