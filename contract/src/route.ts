import type {z} from 'zod';

interface Call {
  input?: z.ZodType;
  /** Without one, the answer has no body. */
  output?: Returns<unknown>;
}

/**
 * One row of the routes table: the app calls it and the server serves it.
 * Its input is the path's parameters together with the query or the body.
 */
export interface Route extends Call {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  status?: 201 | 202;
  /** Needs no sign-in. */
  open?: true;
}

/** A socket event that the app emits and the server acknowledges. */
export interface Command extends Required<Call> {
  name: string;
}

export interface Returns<Body> {
  readonly type?: Body;
}

export const returns = <Body>(): Returns<Body> => ({});

export type RawInput<R extends Call> = R['input'] extends z.ZodType
  ? z.input<R['input']>
  : void;

export type Input<R extends Call> = R['input'] extends z.ZodType
  ? z.output<R['input']>
  : undefined;

export type Output<R extends Call> = R extends {output: Returns<infer Body>}
  ? Body
  : void;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface RouteRequest {
  method: Route['method'];
  url: string;
  params?: object;
  data?: object;
}

/** Spreads an input over the route's path and its query or body. */
export function toRequest({method, path}: Route, input: unknown): RouteRequest {
  const rest: Record<string, unknown> = {...(input as object)};
  const url = path.replace(/:(\w+)/g, (_, name: string) => {
    const value = String(rest[name]);
    delete rest[name];
    return encodeURIComponent(value);
  });
  return {method, url, [method === 'get' ? 'params' : 'data']: rest};
}
