// For the fuzz test and its benchmark.
import {readdirSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import {checkNames, parseNameList} from '@hitoase/contract/nameList';
import {z} from 'zod';

const CONTRACT = path.join(__dirname, '../contract/src');

/** Pieces of text that are slow to normalise, to split or to match when repeated. */
export const awkwardPieces = [
  ...['\u0301\u0316', '\uff9e\u0316', '\u0f73\u034f', '\u1100', '\ufdfa'],
  ...['👨\u200d', '🇯', '\u{e0067}', '\u0915\u094d', '\ud800', '\0'],
  ...[' ', '\t', '\n', '1', '1,', '1.', 'a.', 'a@', '-', '_', '(', '(あ'],
  ...['http://', 'http://a.jp/', 'T00:00'],
];

type Shape = z.core.JSONSchema._JSONSchema;

/** An input of this shape with the text in every field. */
function fill(shape: Shape | Shape[], text: string): unknown {
  if (typeof shape === 'boolean' || Array.isArray(shape)) {
    return text;
  }
  const {properties, items, anyOf = shape.oneOf} = shape;
  if (properties) {
    return Object.fromEntries(
      Object.entries(properties).map(([name, part]) => [
        name,
        fill(part, text),
      ]),
    );
  }
  return items ? [fill(items, text)] : fill(anyOf?.[0] ?? true, text);
}

function parsersIn(name: string, value: unknown): Parser[] {
  if (value instanceof z.ZodType) {
    const shape = z.toJSONSchema(value, {io: 'input', unrepresentable: 'any'});
    return [{name, parse: text => value.safeParse(fill(shape, text))}];
  }
  return typeof value === 'object' && value
    ? Object.entries(value).flatMap(([key, part]) =>
        parsersIn(`${name}.${key}`, part),
      )
    : [];
}

export interface Parser {
  name: string;
  parse: (text: string) => unknown;
}

/** Every schema that the contract exports, so those of all routes and socket events. */
const schemas = readdirSync(CONTRACT)
  .filter(file => /^\w+\.ts$/.test(file))
  .flatMap(file =>
    parsersIn(
      path.parse(file).name,
      createRequire(`${CONTRACT}/`)(`./${file}`),
    ),
  );

export const contractParsers: Parser[] = [
  ...schemas,
  {
    name: 'parseNameList',
    parse: text => checkNames(parseNameList(text), [], 32),
  },
];
