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

/** How the tests and benchmarks start the Chromium that is installed. */
export function chromiumOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    ['chromium', 'chromium-browser', 'google-chrome']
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
      `--disable-features=${SWITCHED_OFF.join()}`,
    ],
  };
}
