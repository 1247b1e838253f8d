import {randomUUID} from 'node:crypto';
import {constants} from 'node:zlib';
import {errorStatuses} from '@hitoase/contract/errors';
import compression from 'compression';
import express, {
  type ErrorRequestHandler,
  type Express,
  type Request,
  type Response,
  type Router,
} from 'express';
import helmet from 'helmet';
import noop from 'lodash/noop';
import {pinoHttp} from 'pino-http';
import type {Context} from '../context';
import type {Limit} from '../limiter';
import {explain, Refusal} from '../refusal';
import {languageOf} from './api';
import {createHealthCheck} from './health';
import {pageAssets, sendPage} from './pages';

// The limit is high, because a whole venue shares one IP address.
const IP_LIMIT: Limit = {name: 'address', uses: 30_000, minutes: 1};

// This level halves the time to compress a large league, for a few more bytes.
const quickCompression = compression({
  level: 1,
  brotli: {params: {[constants.BROTLI_PARAM_QUALITY]: 1}},
});

const securityHeaders = helmet({
  crossOriginResourcePolicy: {policy: 'same-site'},
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: "'self'",
      formAction: "'self'",
      baseUri: "'none'",
      objectSrc: "'none'",
      frameAncestors: "'none'",
    },
  },
});

/** Express and its body parser mark the caller's faults with a 4xx status. */
function toRefusal(error: unknown): unknown {
  const {status} = Object(error) as {status?: number};
  if (!status || status >= 500) {
    return error;
  }
  if (status === 413) {
    return new Refusal('body-too-large');
  }
  return new Refusal(
    error instanceof SyntaxError ? 'malformed-json' : 'malformed-request',
  );
}

const answerError: ErrorRequestHandler = (error, request, response, next) => {
  if (response.headersSent) {
    return next(error);
  }
  const body = explain(toRefusal(error), languageOf(request), request.log);
  const {code, message} = body.error;
  const status = errorStatuses[code];
  // A person who followed a link gets a page.
  if (request.accepts('json', 'html') === 'html') {
    const transient = status >= 500 || code === 'too-many-requests';
    return sendPage(response.status(status), 'problem', {message, transient});
  }
  response.status(status).json(body);
};

// Logs the route's pattern and not the URL, which may hold a token.
const logEntry = (
  request: Request,
  response: Response,
  ms: number,
): object => ({
  method: request.method,
  route: (request.route as {path: string} | undefined)?.path,
  status: response.statusCode,
  ms,
});

interface Timed {
  responseTime: number;
}

export function createApp(context: Context, routes: Router): Express {
  const {limiter, log} = context;
  return express()
    .disable('etag')
    .use(
      pinoHttp<Request, Response>({
        logger: log,
        genReqId: () => randomUUID(),
        quietReqLogger: true,
        quietResLogger: true,
        // It would otherwise serialise each request's headers, and then drop them.
        wrapSerializers: false,
        serializers: {req: noop},
        customSuccessObject: (request, response, {responseTime}: Timed) =>
          logEntry(request, response, responseTime),
        customErrorObject: (request, response, _, {responseTime}: Timed) =>
          logEntry(request, response, responseTime),
      }),
    )
    .use(securityHeaders)
    .use(quickCompression)
    .use(async (request, response, next) => {
      response.setHeader('Cache-Control', 'no-store');
      await limiter.spend(IP_LIMIT, String(request.ip));
      next();
    })
    .get('/health', createHealthCheck(context))
    .use('/assets', pageAssets)
    .use(routes)
    .use(() => {
      throw new Refusal('not-found');
    })
    .use(answerError);
}
