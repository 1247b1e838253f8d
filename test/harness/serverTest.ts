import {test as base} from '@playwright/test';
import {databaseName, dropDatabase} from '../../dev/server/database';
import {startDevServer} from '../../dev/server/startDevServer';
import {newDatabaseUrl, startWorld} from './world';

export {expect} from '@playwright/test';

export const test = base.extend<
  {
    serverParts: object;
    world: Awaited<ReturnType<typeof startWorld>>;
  },
  {template: string}
>({
  /** A migrated database, which is quicker to copy than to make again. */
  template: [
    async ({}, provide) => {
      const databaseUrl = newDatabaseUrl();
      await (await startDevServer({databaseUrl})).close();
      await provide(databaseName(databaseUrl));
      await dropDatabase(databaseUrl);
    },
    {scope: 'worker'},
  ],
  serverParts: [{}, {option: true}],
  world: async ({serverParts, template}, provide) => {
    const world = await startWorld({template, ...serverParts});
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
