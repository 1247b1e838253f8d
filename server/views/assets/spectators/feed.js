/* global document, location, matchMedia, DOMParser, DecompressionStream, Response -- it runs in a browser */
import morphdom from '../morphdom/morphdom-esm.js';
import {io} from '../socket.io/socket.io.esm.min.js';

export const token = location.pathname.split('/')[2];
export const all = (selector, root = document) => [
  ...root.querySelectorAll(selector),
];

const main = document.querySelector('main');
const points = new Map();
const isCalm = matchMedia('(prefers-reduced-motion: reduce)').matches;

const flash = element => isCalm || element.animate({opacity: [0.2, 1]}, 600);

/** Changes only what differs, so scrolling, focus and unfolded rounds stay. */
const morph = (element, fresh) =>
  morphdom(element, fresh, {
    onBeforeElUpdated(from, to) {
      if (from.tagName === 'DETAILS') {
        to.open = from.open;
      }
      if (
        from.matches('.match') &&
        from.dataset.version !== to.dataset.version
      ) {
        flash(from);
      }
      return !from.isEqualNode(to);
    },
  });

const parse = html => new DOMParser().parseFromString(html, 'text/html').body;

const gunzip = bytes =>
  new Response(
    new Blob([bytes]).stream().pipeThrough(new DecompressionStream('gzip')),
  ).text();

function showPoints() {
  for (const slot of all('[data-live]')) {
    const text = String(
      points.get(slot.dataset.match)?.[slot.dataset.live] ?? '',
    );
    if (slot.textContent !== text) {
      if (slot.textContent) {
        flash(slot);
      }
      slot.textContent = text;
    }
  }
}

async function showBoard({version, from, parts}) {
  if (main.dataset.version === from) {
    for (const part of [...parse(await gunzip(parts)).children]) {
      morph(document.getElementById(part.id), part);
    }
    main.dataset.version = version;
  } else if (main.dataset.version !== version) {
    const answer = await fetch(location.href);
    if (!answer.ok) {
      throw new Error(`The page answered ${answer.status}.`);
    }
    morph(main, parse(await answer.text()).querySelector('main'));
  }
}

/** Keeps the board up to date. `decorate` puts back what the page itself adds to it. */
export function follow(display, decorate) {
  const socket = io('/spectators', {
    transports: ['websocket'],
    auth: {token, display, language: document.documentElement.lang},
  });
  const showConnection = () =>
    (document.body.dataset.connection = socket.connected ? 'up' : 'down');
  let shown = Promise.resolve();

  function take(board) {
    board.points.forEach(point => points.set(point.matchId, point));
    shown = shown
      .then(() => showBoard(board))
      .then(decorate)
      .then(showPoints)
      .then(showConnection)
      // Reconnecting brings another try.
      .catch(() => socket.io.engine.close());
  }

  socket.on('point', point => {
    points.set(point.matchId, point);
    showPoints();
  });
  socket.on('board', take);
  // Some networks bar WebSockets, so each failed try asks for the board over HTTP.
  socket.on('connect_error', () => {
    showConnection();
    fetch(`${location.pathname}?board`)
      .then(answer =>
        answer.status === 404 ? location.reload() : answer.json(),
      )
      .then(board => socket.connected || take(board))
      .catch(() => {});
  });
  socket.on('disconnect', reason => {
    showConnection();
    if (reason === 'io server disconnect') {
      location.reload();
    }
  });
  decorate();
}
