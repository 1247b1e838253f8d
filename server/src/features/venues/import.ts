import chunk from 'lodash/chunk';
import uniqBy from 'lodash/uniqBy';
import type {Database} from '../../platform/database/database';
import {defineTopic} from '../../platform/realtime/topics';
import {placeForm} from './placeNames';
import {upsertImportedVenues, type VenueRow} from './queries';

export const venuesImported = defineTopic('venues-imported');

const ROWS_PER_STATEMENT = 5000;

/** A venue that is already stored takes the new position and credit. */
export function importVenues(
  db: Database,
  rows: VenueRow[],
  credit: string,
): Promise<{added: number; updated: number}> {
  const venues = uniqBy(
    rows.map(row => ({
      ...row,
      key: `${placeForm(row.name)} ${placeForm(row.address)}`,
    })),
    ({region, key}) => region + key,
  );
  return db.transaction(async tx => {
    const counts = {added: 0, updated: 0};
    for (const part of chunk(venues, ROWS_PER_STATEMENT)) {
      for (const isNew of await upsertImportedVenues(tx, part, credit)) {
        counts[isNew ? 'added' : 'updated']++;
      }
    }
    await venuesImported.publish(tx, {id: 'all'});
    return counts;
  });
}
