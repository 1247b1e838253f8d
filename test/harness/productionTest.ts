import {execSync, spawn} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {test as base} from '@playwright/test';
import {dropDatabase} from '../../dev/server/database';
import {startMailbox} from '../../dev/server/mailbox';
import {createDatabase} from './database';

export {expect} from '@playwright/test';

export const MAIN = 'server/dist/main.js';

const newKey = () => randomBytes(32).toString('base64');

export const test = base.extend({
  build: [
    async ({}, provide) =>
      provide(execSync('npm run build -w server', {stdio: 'pipe'})),
    {scope: 'worker', auto: true},
  ],

  /** Settings, a database and a mailbox, on which to start the built server. */
  site: async ({}, provide, {outputDir}) => {
    const cleanups = [];
    const mailbox = await startMailbox();

    async function newDatabase() {
      const url = await createDatabase();
      cleanups.unshift(() => dropDatabase(url));
      return url;
    }

    const settings = {
      DATABASE_URL: await newDatabase(),
      PUBLIC_URL: 'https://hitoase.example',
      PORT: '0',
      ENCRYPTION_KEYS: `1:${newKey()}`,
      INDEX_KEY: newKey(),
      SMTP_URL: mailbox.smtpUrl,
      MAIL_FROM: 'hello@hitoase.example',
      CONTACT_EMAIL: 'support@hitoase.example',
      MEDIA_DIR: `${outputDir}/media`,
      IMAGE_SCANNER_MODULE: require.resolve('./approvingScanner.mjs'),
    };

    async function start(changes = {}) {
      const child = spawn(process.execPath, [MAIN], {
        env: {...settings, ...changes},
        stdio: ['ignore', 'pipe', 'inherit'],
      });
      cleanups.unshift(() => child.kill('SIGKILL'));
      const exited = once(child, 'exit');
      const logs = [];
      const port = await new Promise((resolve, reject) => {
        exited.then(() => reject(new Error(logs.join('\n'))));
        createInterface(child.stdout).on('line', line => {
          logs.push(line);
          if (line.includes('"listening"')) {
            resolve(JSON.parse(line).port);
          }
        });
      });
      const url = `http://127.0.0.1:${port}`;
      return {
        url,
        logs,
        stop: signal => child.kill(signal) && exited,
        /** Fetches one of the public addresses from this process. */
        fetch: address =>
          fetch(url + address.slice(settings.PUBLIC_URL.length)),
      };
    }

    await provide({settings, start, newDatabase, newKey, mails: mailbox.mails});
    for (const cleanup of [...cleanups, mailbox.close]) {
      await cleanup();
    }
  },
});
