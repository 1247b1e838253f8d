import {PASSWORD} from '../../dev/seed/people';
import {changeRole} from '../../server/src/features/console/roles';

export async function appointModerator(world, nickname = 'Mod') {
  const moderator = await world.signUp(nickname);
  await changeRole(world.context, moderator.email, 'grant');
  return moderator;
}

/** Signs in to the console, keeping its cookie and CSRF token as a browser would. */
export async function openConsole(world, {email}) {
  let setCookie = '';
  let csrfToken;

  async function get(path, request = {}) {
    const response = await fetch(world.url + path, {
      ...request,
      redirect: 'manual',
      headers: {cookie: setCookie.split(';')[0]},
    });
    const {status, headers} = response;
    const text = await response.text();
    setCookie = headers.get('set-cookie') ?? setCookie;
    csrfToken = text.match(/"csrfToken" value="(\w+)"/)?.[1] ?? csrfToken;
    return headers.has('location')
      ? get(headers.get('location'))
      : {path, status, headers, text, setCookie, csrfToken};
  }
  const post = (path, form = {}) =>
    get(path, {
      method: 'POST',
      body: new URLSearchParams({csrfToken, ...form}),
    });

  await get('/console');
  const landing = await post('/console/sign-in', {email, password: PASSWORD});
  return {get, post, landing};
}
