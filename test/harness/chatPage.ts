import {button, input} from './browserTest';

export const log = page => page.getByRole('log');
export const banners = page => page.locator('.system-banner');
export const inboxTab = page => page.getByRole('tab', {name: /^Inbox/});

export async function write(page, text) {
  await input(page, 'Message').fill(text);
  await button(page, 'Send').click();
}

/** Moves the phone's clock on. */
export const passMinutes = (page, minutes) =>
  page.evaluate(shift => {
    const earlier = Date.now;
    Date.now = () => earlier() + shift;
  }, minutes * 60_000);
