import type {LaunchOptions} from '@playwright/test';
import which from 'which';

const SWITCHED_OFF = [
  // These would cost each window a second to prepare an unused address bar.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // This list replaces Playwright's, so it too must keep Chromium off the network.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

/** How the tests and benchmarks start the Chromium that is installed. Its headless shell is the quickest. */
export function chromiumOptions(...args: string[]): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome']
      .map(name => which.sync(name, {nothrow: true}))
      .find(Boolean);
  if (!executablePath) {
    throw new Error('Put Chromium on PATH, or set CHROMIUM_PATH to it.');
  }
  return {
    executablePath,
    args: [
      '--disable-gpu',
      '--disable-quic',
      // The headless shell would draw text wider than the full browser does.
      '--font-render-hinting=none',
      `--disable-features=${SWITCHED_OFF.join()}`,
      ...args,
    ],
  };
}
