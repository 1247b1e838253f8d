import {readFileSync} from 'node:fs';
import {cp} from 'node:fs/promises';
import path from 'node:path';
import axios from 'axios';
import pg from 'pg';
import {createMovableClock} from '../../dev/server/movableClock';
import {mediaDirOf} from '../../dev/server/startDevServer';
import {createDatabase} from './database';
import {startWorld} from './world';

const fileOf = name => path.join(__dirname, '../released/v1', name);
const read = name => readFileSync(fileOf(name), 'utf8');

/** What version 1.0.0 stored and answered. test/released/README.md describes it. */
export const released = {
  ...JSON.parse(read('index.json')),
  answers: JSON.parse(read('answers.json')),
  phone: JSON.parse(read('phone.json')),
};

/** A `world` fixture: today's server, started on that data at the moment it was saved. */
export async function upgradedWorld({}, provide) {
  const databaseUrl = await createDatabase();
  const pool = new pg.Pool({connectionString: databaseUrl});
  await pool.query(read('database.sql'));
  await pool.end();
  const mediaDir = mediaDirOf(databaseUrl);
  await cp(fileOf('media'), mediaDir, {recursive: true});

  // The server sweeps as it starts, so the clock is set first.
  const clock = createMovableClock();
  clock.set(released.savedAt);
  const {publicUrl} = released;
  const site = {publicUrl, mediaDir, contactEmail: 'hello@hitoase.example'};
  const world = await startWorld({databaseUrl, clock, site});

  /** Calls the API as a program written for 1.0.0 does, without today's contract. */
  const apiOf = name =>
    axios.create({
      baseURL: world.url,
      proxy: false,
      headers: {
        'Accept-Language': 'en',
        Authorization: name && `Bearer ${released.users[name].accessToken}`,
      },
    });

  await provide({...world, clock, apiOf});
  await world.close();
}
