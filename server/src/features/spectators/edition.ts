import {createHash} from 'node:crypto';
import {gzipSync} from 'node:zlib';
import once from 'lodash/once';
import {h} from 'preact';
import {renderToString} from 'preact-render-to-string';
import {renderView} from '../../platform/http/pages';
import {BoardContext, type Board} from './views/board';
import {pageParts} from './views/page';
import {screenParts} from './views/screen';

const partsOf = {page: pageParts, screen: screenParts};
export type Display = keyof typeof partsOf;

/** One display of a tournament in one language, rendered once for all who open it. */
export interface Edition {
  /** A hash of the parts, so every process and restart agrees on it. */
  version: string;
  /** Each part's HTML by its id, in order. */
  parts: Map<string, string>;
  html(): string;
  gzipped(): Buffer;
}

export function renderEdition(board: Board, display: Display): Edition {
  const {state, url, qrCode, language} = board;
  const parts = new Map(
    partsOf[display](board).map(({id, kind, content}) => [
      id,
      renderToString(
        h(
          BoardContext.Provider,
          {value: board},
          h('section', {id, class: kind}, content),
        ),
      ),
    ]),
  );
  const content = [...parts.values()].join('');
  const version = createHash('sha1').update(content).digest('base64url');
  const html = once(() =>
    renderView(
      `spectators/${display}`,
      {title: state.name, url, qrCode, version, content},
      language,
    ),
  );
  return {version, parts, html, gzipped: once(() => gzipSync(html()))};
}

/** The parts that differ, gzipped, or nothing if parts came, went or moved. */
export function patchBetween(
  before: Edition,
  after: Edition,
): {from: string; parts: Buffer} | undefined {
  const outline = ({parts}: Edition): string => [...parts.keys()].join();
  const changed = [...after.parts].flatMap(([id, html]) =>
    html === before.parts.get(id) ? [] : html,
  );
  return outline(before) === outline(after)
    ? {from: before.version, parts: gzipSync(changed.join(''))}
    : undefined;
}
