import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {importVenues} from '../../server/src/features/venues/import';
import {parseOpenData} from '../../server/src/features/venues/openData';
import type {DevServer} from '../server/startDevServer';

export async function seedVenues({context}: DevServer): Promise<void> {
  const csv = await readFile(path.join(__dirname, 'venues.csv'), 'utf8');
  await importVenues(
    context.db,
    parseOpenData(csv),
    '見本市「スポーツ施設一覧」(made-up sample data)',
  );
}
