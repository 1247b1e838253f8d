/* global document, location, DOMParser, io -- the page loads Socket.IO first */
const socket = io('/spectators', {
  transports: ['websocket'],
  auth: {
    token: document.currentScript.dataset.token,
    language: document.documentElement.lang,
  },
});

function showLive(live) {
  document.querySelector('.live').hidden = !live;
  document.querySelector('.reconnecting').hidden = live;
}

const keyed = root => [...root.querySelectorAll('[data-key]')];

// Each part that the server sends replaces the element with its id.
socket.on('board', html => {
  const {body} = new DOMParser().parseFromString(html, 'text/html');
  const shown = new Map(
    keyed(document).map(({dataset}) => [dataset.key, dataset.version]),
  );
  for (const {classList, dataset} of keyed(body)) {
    classList.toggle('changed', shown.get(dataset.key) !== dataset.version);
  }
  const left = document.querySelector('.rounds')?.scrollLeft;
  for (const part of [...body.children]) {
    document.getElementById(part.id)?.replaceWith(part);
  }
  document.querySelector('.rounds')?.scrollTo({left});
  showLive(true);
});

socket.on('connect_error', () => showLive(false));
socket.on('disconnect', reason => {
  showLive(false);
  if (reason === 'io server disconnect') {
    location.reload();
  }
});
