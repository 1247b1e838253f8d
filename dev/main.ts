import {listenOnLoopback} from './listenOnLoopback';
import {buildPreview, previewApp} from './preview';
import {exitWith, startSeededServer} from './server/startSeededServer';

async function main(): Promise<void> {
  const serverUrl = await startSeededServer();
  const {url} = await listenOnLoopback(
    previewApp('development', serverUrl),
    Number(process.env.PREVIEW_PORT || 3000),
    'PREVIEW_PORT',
  );
  console.log('  Bundling the app…');
  await buildPreview('development');
  console.log(`\n  Open Hitoase at ${url}\n`);
}

main().catch(exitWith);
