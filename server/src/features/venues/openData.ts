import {cleanText} from '@hitoase/contract/cleanText';
import {text} from '@hitoase/contract/fields';
import {keysOf} from '@hitoase/contract/keysOf';
import {isInJapan} from '@hitoase/contract/regions';
import {VENUE_NAME_MAX} from '@hitoase/contract/venues';
import {parse} from 'csv-parse/sync';
import dropWhile from 'lodash/dropWhile';
import mapValues from 'lodash/mapValues';
import {z} from 'zod';
import {describeIssue, translator} from '../../../../translations/translator';
import {suggestRegion} from './outlines';
import {prefectureOf} from './placeNames';
import type {VenueRow} from './queries';

/** The headers of Japanese public open data. Only the prefecture may be missing. */
const headers = {
  name: ['名称', '施設・場所名'],
  address: ['住所', '所在地_連結表記'],
  lat: ['緯度'],
  lng: ['経度'],
  prefecture: ['都道府県名', '所在地_都道府県', '都道府県名及び市町村名'],
};
type Column = keyof typeof headers;
const knownHeaders = Object.values(headers).flat();

interface Line {
  number: number;
  cells: string[];
}

const ADDRESS_MAX = 200;
const PROBLEMS_SHOWN = 20;

const degrees = z
  .string()
  .regex(/^[+-]?\d+\.\d+$/)
  .transform(Number);

const cellRules = z.object({
  name: text({max: VENUE_NAME_MAX}),
  address: text({max: ADDRESS_MAX}),
  lat: degrees,
  lng: degrees,
  prefecture: z.string(),
});

function readLines(csv: string): Line[] {
  const lines: Line[] = [];
  parse(csv, {
    recordDelimiter: ['\r\n', '\n', '\r'],
    // A title row above the header has fewer cells.
    relaxColumnCount: true,
    relaxQuotes: true,
    trim: true,
    onRecord(record, {lines: number}) {
      lines.push({number, cells: record.map(cell => cleanText(cell, 'NFKC'))});
      return null;
    },
  });
  return lines.filter(({cells}) => cells.some(Boolean));
}

function findColumns(header: string[]): Record<Column, number> {
  const columns = mapValues(headers, names =>
    header.findIndex(cell => names.includes(cell)),
  );
  const missing = keysOf(columns)
    .filter(column => columns[column] < 0 && column !== 'prefecture')
    .map(column => headers[column].join(' or '));
  if (missing.length > 0) {
    throw new Error(`The file has no column headed ${missing.join(', nor ')}.`);
  }
  return columns;
}

/** The venue, or what is wrong with its row. */
function toVenue(cells: Record<Column, string>): VenueRow | string {
  const {data, error} = cellRules.safeParse(cells);
  if (error) {
    return error.issues
      .map(({path, message}) => {
        const column = path[0] as Column;
        const isDegrees = column === 'lat' || column === 'lng';
        return isDegrees
          ? `${headers[column][0]} must be decimal degrees, such as 35.625, not "${cells[column]}".`
          : `${headers[column].join('/')}: ${describeIssue(translator.t, message)}`;
      })
      .join(' ');
  }
  const {name, address, lat, lng, prefecture} = data;
  if (!isInJapan(data)) {
    return `緯度 ${lat} and 経度 ${lng} are not in Japan.`;
  }
  const named = prefectureOf(address);
  if (named) {
    const local = address.slice(named.japanese.length).trim();
    return {name, address: local, region: named.region, lat, lng};
  }
  // The column names the publisher's prefecture, and a city can own a lodge in another.
  const {candidates} = suggestRegion(data);
  const region = candidates.find(
    candidate =>
      candidates.length === 1 || candidate === prefectureOf(prefecture)?.region,
  );
  return region
    ? {name, address, region, lat, lng}
    : 'It lies near a border, so its address must start with its prefecture.';
}

/** Throws an error that names the cause, and the line of each bad row. */
export function parseOpenData(csv: string): VenueRow[] {
  const [header, ...rows] = dropWhile(
    readLines(csv),
    ({cells}) => !cells.some(cell => knownHeaders.includes(cell)),
  );
  if (!header) {
    throw new Error(
      'The file has no line of headers with commas between them, such as 名称,住所,緯度,経度. If it has tabs or semicolons, save it as comma-separated CSV.',
    );
  }
  const width = header.cells.length;
  const columns = findColumns(header.cells);
  const venues: VenueRow[] = [];
  const problems: string[] = [];
  for (const {number, cells} of rows) {
    const result = cells.slice(width).some(Boolean)
      ? 'It has more cells than the header. Put quotes around a cell that holds a comma.'
      : toVenue(mapValues(columns, index => cells[index] ?? ''));
    if (typeof result === 'string') {
      problems.push(`Line ${number}: ${result}`);
    } else {
      venues.push(result);
    }
  }
  if (problems.length > 0) {
    throw new Error(
      [
        `Bad rows: ${problems.length} of ${rows.length}.`,
        ...problems.slice(0, PROBLEMS_SHOWN),
      ].join('\n'),
    );
  }
  return venues;
}
