import {expect, test} from '../harness/productionTest';

test('a wrong key stops the server at start', async ({site}) => {
  await site.start();

  await expect(
    site.start({ENCRYPTION_KEYS: `1:${site.newKey()}`}),
  ).rejects.toThrow('Key 1 of ENCRYPTION_KEYS is not the one');
  await expect(site.start({INDEX_KEY: site.newKey()})).rejects.toThrow(
    'INDEX_KEY is not the one',
  );
});

test('an idle connection is kept for longer than a proxy keeps it', async ({
  site,
}) => {
  const {url} = await site.start();

  const {headers} = await fetch(`${url}/health`);

  expect(headers.get('keep-alive')).toBe('timeout=125');
});
