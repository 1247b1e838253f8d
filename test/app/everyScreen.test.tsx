// The browser tests draw with react-native-web and real CSS. This draws with
// React Native's components and NativeWind's phone runtime, from a real server.
import {execFileSync, fork} from 'node:child_process';
import {once} from 'node:events';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import axios from 'axios';
import {Linking} from 'react-native';
import {registerCSS, setupAllComponents} from 'react-native-css-interop/test';
import {queryClient} from '../../src/services/queryClient';
import {renderApp, textOutsideText} from '../harness/renderApp';

// Its source, as Metro takes it: the worklets of its CommonJS build can't run.
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/src'));

const PATIENCE = {timeout: 20_000, interval: 100};
const LAYOUT = {nativeEvent: {layout: {width: 390, height: 844}}};
/** A sheet's warning when its views are not native ones. */
const NO_HANDLE = "Couldn't find the scrollable node handle id!";
let server, baseURL, session, ids, css;

beforeAll(async () => {
  // A real server answers when it likes, so updates can't be wrapped in `act`.
  global.IS_REACT_ACT_ENVIRONMENT = false;
  server = fork(require.resolve('../harness/seededProcess.ts'), {
    execArgv: ['--import=tsx'],
  });
  css = execFileSync('npx', ['tailwindcss', '--input', 'global.css'], {
    env: {...process.env, NATIVEWIND_OS: 'ios'},
    encoding: 'utf8',
    stdio: 'pipe',
  });
  setupAllComponents();
  [{baseURL, session, ids}] = await once(server, 'message');
}, 180_000);

afterAll(() => {
  server.disconnect();
  return once(server, 'exit');
});

async function answer({method, url, params, data: body, headers}) {
  const address = axios.getUri({baseURL, url, params});
  const response = await fetch(address, {method, body, headers: {...headers}});
  return response.status === 204 ? undefined : response.json();
}

/** The map and the photo pager draw nothing until they know their size. */
const measureOurViews = () =>
  screen.UNSAFE_root.findAll(
    ({props}) => props?.className && props.onLayout,
  ).forEach(view => view.props.onLayout(LAYOUT));

const signedOut = ['sign-in', 'sign-up', 'forgot-password', 'new-password/a'];

// A link, the texts to press, and last a text to arrive at.
test.each([
  ['sign-in', ['Password']],
  ['sign-up', ['Choose', 'Hokkaido']],
  ['forgot-password', [/^Send/]],
  ['new-password/a', ['New password']],
  ['', ['Live now']],
  ['calendar', ['Tournaments']],
  ['map', ['Date', 'Any date']],
  ['inbox', [/See you there/]],
  ['profile', ['Setagaya FC']],
  ['profile/edit', ['Nickname']],
  ['notifications', [/Komazawa/]],
  ['badges', ['Pioneer', /^Earned/]],
  ['favourites', [/^Add/, 'Sport']],
  ['schedule', ['Friday night futsal']],
  ['settings', ['Change password', 'Current password']],
  ['settings/email', ['New e-mail']],
  ['settings/notifications', ['Setagaya FC']],
  ['blocked-users', ['Blocked users']],
  ['delete-account', [/^Continue/, 'Password']],
  ['new-event', ['Search, or drop a pin', 'Drop a pin', 'Use this place']],
  ['events/:event', ['Bring indoor shoes.']],
  ['events/:event/edit', ['Save']],
  ['events/:event/entrants', ['Ren', /^Report/, /^Send/]],
  ['chats/:chat', ['See you there']],
  ['new-team', ['Save']],
  ['teams/:team', ['Ren']],
  ['teams/:team/edit', ['Save']],
  ['teams/:team/invite', [/link/]],
  ['team-invites/:link', ['Setagaya FC']],
  ['new-tournament', ['Save']],
  ['tournaments/:league', ['Entries', 'Standings', '1–1', 'History']],
  ['tournaments/:league', ['vs', 'Start match', 'Finish match']],
  ['tournaments/:league/scorekeepers', ['Make an invite link', 'Share link']],
  ['scorekeeper-invites/:scorekeeperLink', ['Yoyogi 3x3 Cup']],
  ['scorekeeper-invites/dead', ['This link no longer works']],
  ['tournaments/:league/edit', ['Save']],
  ['tournaments/:knockout', ['Standings', 'Meguro Jets']],
])('a phone can draw /%s', async (path, texts) => {
  const errors = jest.spyOn(console, 'error').mockClear();
  const warnings = jest.spyOn(console, 'warn').mockClear().mockReturnValue();
  registerCSS(css, {inlineRem: 16});
  Linking.getInitialURL.mockResolvedValueOnce(
    `hitoase://${path.replace(/:(\w+)/, (_, name) => ids[name])}`,
  );
  await renderApp({answer, stored: signedOut.includes(path) ? null : session});

  for (const text of texts) {
    await waitFor(() => {
      measureOurViews();
      expect(queryClient.isFetching()).toBe(0);
      expect(screen.queryAllByText(text).length).toBeGreaterThan(0);
    }, PATIENCE);
    expect(textOutsideText(screen.toJSON())).toEqual([]);
    if (text !== texts.at(-1)) {
      fireEvent.press(screen.getAllByText(text).at(-1));
    }
  }
  expect(errors).not.toHaveBeenCalled();
  expect(warnings.mock.calls.filter(([text]) => text !== NO_HANDLE)).toEqual(
    [],
  );
});
