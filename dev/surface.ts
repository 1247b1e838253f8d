import {chatCommands} from '@hitoase/contract/chat';
import {roomCommands, type ServerEvents} from '@hitoase/contract/socket';
import type {Express} from 'express';

// All that the server offers, so that a test or benchmark can leave none out.

interface Layer {
  route?: {path: string; methods: object};
  handle: {stack?: Layer[]};
  slash: boolean;
  match(path: string): boolean;
}

const MOUNTS = ['/assets', '/console'];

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
  ...Object.values({...roomCommands, ...chatCommands}).map(
    ({name}) => `EMIT ${name}`,
  ),
];

/** The contract has these only as types, so the compiler keeps this list whole. */
export const everyServerEvent = (): string[] =>
  Object.keys({
    'announcement:new': true,
    'event:counts': true,
    'event:changed': true,
    'photos:changed': true,
    'tournament:updated': true,
    'match:updated': true,
    'standings:updated': true,
    'match:live': true,
    'scorekeepers:changed': true,
    'team:changed': true,
    'spectator-link:switched': true,
    'conversation:changed': true,
    'message:new': true,
    'inbox:changed': true,
    'membership:removed': true,
    'room:closed': true,
    'image:checked': true,
    'image:flagged': true,
    'notification:new': true,
    'notification:read': true,
    'badge:earned': true,
    'badge:revoked': true,
    'visibility:changed': true,
    resync: true,
  } satisfies Record<keyof ServerEvents, true>);
