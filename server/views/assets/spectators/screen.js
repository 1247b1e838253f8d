/* global document -- it runs in a browser */
import {all, follow} from './feed.js';

const PAGE_MS = 10_000;

const japanTime = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Asia/Tokyo',
  timeStyle: 'short',
});
let page = 0;

function showPage() {
  page %= all('.page').length;
  for (const selector of ['.page', '.dots i']) {
    all(selector).forEach(({classList}, index) =>
      classList.toggle('shown', index === page),
    );
  }
}

function showTime() {
  document.getElementById('clock').textContent = japanTime.format();
}

// The browser lets go of the lock whenever the page is hidden, and may refuse it.
const stayAwake = () => navigator.wakeLock?.request().catch(() => {});

document.addEventListener('visibilitychange', stayAwake);
document.addEventListener('click', () =>
  document.documentElement.requestFullscreen?.(),
);
setInterval(showTime, 1000);
setInterval(() => {
  page += 1;
  showPage();
}, PAGE_MS);

stayAwake();
showTime();
follow('screen', showPage);
