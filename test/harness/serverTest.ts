import {test as base} from '@playwright/test';
import {createReusableDatabase} from './database';
import {startWorld} from './world';

export {expect} from '@playwright/test';

export const test = base.extend<
  {
    serverParts: object;
    world: Awaited<ReturnType<typeof startWorld>>;
  },
  {database: Awaited<ReturnType<typeof createReusableDatabase>>}
>({
  database: [
    async ({}, provide) => {
      const database = await createReusableDatabase();
      await provide(database);
      await database.drop();
    },
    {scope: 'worker'},
  ],
  serverParts: [{}, {option: true}],
  world: async ({serverParts, database}, provide) => {
    const world = await startWorld({
      databaseUrl: database.url,
      pool: database.pool,
      cleanUp: database.reset,
      ...serverParts,
    });
    await provide(world);
    await world.close();
  },
});

/** The refusal that a call ends in; it fails the test if the call succeeds. */
export const refusalOf = call =>
  call.then(
    () => Promise.reject(new Error('The call was not refused.')),
    ({status, code, message, fields}) => ({status, code, message, fields}),
  );

export const codeOf = async call => (await refusalOf(call)).code;
