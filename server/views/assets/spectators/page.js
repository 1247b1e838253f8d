/* global document, history, localStorage, location -- it runs in a browser */
import {all, follow} from './feed.js';

const one = selector => document.querySelector(selector);
const entrantSheet = one('#entrant');
const sharingSheet = one('#sharing');
const url = one('#url').textContent;

// Kept by tournament, so the choice outlasts a link that is switched off and on.
const storageKey = `my-team:${one('h1').dataset.tournament}`;
let myTeam = '';
let openTeam = '';

/** A browser may bar storage. The choice then lasts as long as the page. */
function withStorage(action) {
  try {
    action(localStorage);
  } catch {}
}

const copiesOf = matches => matches.map(match => match.cloneNode(true));
const optionOf = teamId =>
  all('#my-team option').find(({value}) => teamId && value === teamId);
const namesOf = (teamId, within = '') =>
  all(`${within} [data-team]`).filter(({dataset}) => dataset.team === teamId);

function showMyNext() {
  const option = optionOf(myTeam);
  all('#my-team select').forEach(
    select => (select.value = option?.value ?? ''),
  );
  for (const card of all('#my-next')) {
    const next = all(`.round [data-number="${option?.dataset.next}"]`);
    card.hidden = !option;
    card.querySelector('.copies').replaceChildren(...copiesOf(next));
  }
}

function showEntrant() {
  const matches = namesOf(openTeam, '.round').map(name =>
    name.closest('.match'),
  );
  one('#entrant-name').textContent = optionOf(openTeam)?.textContent;
  one('#entrant input').checked = openTeam === myTeam;
  one('#entrant .copies').replaceChildren(...copiesOf(matches));
}

function decorate() {
  all('.mine').forEach(name => name.classList.remove('mine'));
  namesOf(myTeam).forEach(name => name.classList.add('mine'));
  showMyNext();
  showEntrant();
}

function choose(teamId) {
  myTeam = teamId;
  withStorage(storage => storage.setItem(storageKey, teamId));
  decorate();
}

const actions = {
  openSharing: () => sharingSheet.showModal(),
  // Closing the system's sheet counts as a failure.
  share: () =>
    navigator.share({title: one('h1').textContent, url}).catch(() => {}),
  async copy(button) {
    await navigator.clipboard.writeText(url);
    const label = button.textContent;
    button.textContent = button.dataset.done;
    sharingSheet.onclose ??= () => (button.textContent = label);
  },
  print: () => window.print(),
};

document.addEventListener('click', ({target}) => {
  const button = target.closest('button');
  if (target.matches('dialog')) {
    target.close();
  } else if (button?.dataset.team) {
    openTeam = button.dataset.team;
    showEntrant();
    entrantSheet.showModal();
  } else {
    actions[button?.dataset.action]?.(button);
  }
});
document.addEventListener('change', ({target}) =>
  choose(
    target.matches('select') ? target.value : target.checked ? openTeam : '',
  ),
);

one('[data-action=share]').hidden = !navigator.share;
one('[data-action=copy]').hidden =
  Boolean(navigator.share) || !navigator.clipboard;
withStorage(storage => (myTeam = storage.getItem(storageKey) ?? ''));
follow('page', decorate);

// The app's Print button leads here.
if (location.hash === '#print') {
  history.replaceState(null, '', location.pathname);
  document.fonts.ready.then(actions.print);
}
