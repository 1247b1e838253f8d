import {stringify} from 'node:querystring';
import {PASSWORD} from './seed/people';

interface Visit {
  /** Where the redirects ended, and the query there. */
  path: string;
  search: string;
  status: number;
  headers: Headers;
  text: string;
  setCookie: string;
  csrfToken: string;
}

export interface ConsoleClient {
  get(path: string): Promise<Visit>;
  post(path: string, form?: Record<string, string | string[]>): Promise<Visit>;
  landing: Visit;
}

/** Signs in to the console, keeping its cookie and CSRF token as a browser would. */
export async function openConsole(
  {url}: {url: string},
  {email}: {email: string},
): Promise<ConsoleClient> {
  let setCookie = '';
  let csrfToken = '';

  async function get(path: string, request: RequestInit = {}): Promise<Visit> {
    const response = await fetch(url + path, {
      ...request,
      redirect: 'manual',
      headers: {cookie: setCookie.replace(/;.*/, '')},
    });
    const {status, headers} = response;
    const text = await response.text();
    const next = headers.get('location');
    setCookie = headers.get('set-cookie') ?? setCookie;
    csrfToken = text.match(/"csrfToken" value="(\w+)"/)?.[1] ?? csrfToken;
    const {pathname, search} = new URL(response.url);
    return next
      ? get(next)
      : {path: pathname, search, status, headers, text, setCookie, csrfToken};
  }
  const post: ConsoleClient['post'] = (path, form) =>
    get(path, {
      method: 'POST',
      body: new URLSearchParams(stringify({csrfToken, ...form})),
    });

  await get('/console');
  const landing = await post('/console/sign-in', {email, password: PASSWORD});
  return {get, post, landing};
}
