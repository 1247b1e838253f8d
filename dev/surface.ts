import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import type {Express} from 'express';

// All that the server offers, so that a test or benchmark can leave none out.

interface Layer {
  route?: {path: string; methods: object};
  handle: {stack?: Layer[]};
  slash: boolean;
  match(path: string): boolean;
}

const CONTRACT = path.join(__dirname, '../contract/src');
const MOUNTS = ['/assets', '/console'];

const matchesOf = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].map(([, part = '']) => part);
const inContract = (pattern: RegExp): string[] =>
  readdirSync(CONTRACT)
    .filter(file => file.endsWith('.ts'))
    .flatMap(file =>
      matchesOf(readFileSync(path.join(CONTRACT, file), 'utf8'), pattern),
    );

/** Express forgets where a router is mounted, so an unknown place reads "undefined". */
const routesOf = ({stack = []}: Layer['handle'], prefix = ''): string[] =>
  stack.flatMap(layer =>
    layer.route
      ? Object.keys(layer.route.methods).map(
          method => `${method.toUpperCase()} ${prefix}${layer.route?.path}`,
        )
      : routesOf(
          layer.handle,
          layer.slash
            ? prefix
            : prefix + MOUNTS.find(mount => layer.match(mount)),
        ),
  );

/** Such as "GET /events/:id" and "EMIT room:join". */
export const everyCall = (app: Express): string[] => [
  // Express's types leave out most of a layer.
  ...routesOf(app.router as unknown as Layer['handle']),
  ...inContract(/name: '(\w+:\w+)'/g).map(name => `EMIT ${name}`),
];

export const everyServerEvent = (): string[] =>
  inContract(/interface \w*ServerEvents[^{]*\{(.*?)^}/gms).flatMap(body =>
    matchesOf(body, /^ {2}'?([\w:-]+?)'?: /gm),
  );
