import {
  languages,
  toLanguage,
  type Language,
} from '@hitoase/contract/languages';
import {parseWithWordCheck} from '@hitoase/contract/publicText';
import type {Input, Output, Route} from '@hitoase/contract/route';
import {json, Router, type Request} from 'express';
import type {Context} from '../context';
import type {Limit} from '../limiter';
import type {Authenticator, Caller} from '../viewer';

export interface Origin {
  language: Language;
  ip: string;
}

interface Call<R extends Route> extends Origin {
  input: Input<R>;
  viewer: R extends {open: true} ? undefined : Caller;
}

export interface Api {
  /** Serves one row of the routes table. */
  serve<R extends Route>(
    route: R,
    handler: (call: Call<R>) => Promise<Output<R>> | Output<R>,
  ): void;
  /** For what is not JSON: pages, uploads and files. */
  router: Router;
  identify(request: Request): Promise<Caller>;
}

const ACCOUNT_LIMIT: Limit = {name: 'requests', uses: 1200, minutes: 1};
const parseJson = json({limit: '256kb'});

export const languageOf = (request: Request): Language =>
  toLanguage(request.acceptsLanguages(...languages));

export function createApi(
  {limiter, wordCheck}: Context,
  auth: Authenticator,
): Api {
  const router = Router();

  async function identify(request: Request): Promise<Caller> {
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    const caller = await auth.identify(token ?? '');
    await limiter.spend(ACCOUNT_LIMIT, caller.id);
    return caller;
  }

  return {
    router,
    identify,
    serve(route, handler) {
      router[route.method](route.path, parseJson, async (request, response) => {
        const viewer = route.open ? undefined : await identify(request);
        const sent: unknown =
          route.method === 'get' ? request.query : request.body;
        // TypeScript can't follow a generic route to its viewer and input.
        const output = await handler({
          viewer,
          input:
            route.input &&
            parseWithWordCheck(
              route.input,
              {...(sent as object), ...request.params},
              wordCheck.findTyped,
            ),
          language: languageOf(request),
          ip: request.ip,
        } as Call<typeof route>);
        if (route.output) {
          response.status(route.status ?? 200).json(output);
        } else {
          response.status(route.status ?? 204).end();
        }
      });
    },
  };
}
