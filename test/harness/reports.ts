import {reportRoutes} from '@hitoase/contract/reports';
import {expect} from '@playwright/test';
import {appointModerator, openConsole} from './console';

export const report = (reporter, targetType, {id}, more = {}) =>
  reporter.call(reportRoutes.create, {
    targetType,
    targetId: id,
    reason: 'spam',
    ...more,
  });

/** A page's words, without its markup. */
export const wordsOf = ({text}) =>
  text.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');

/** A new moderator at the console. */
export async function signInModerator(world, nickname?) {
  const moderator = await appointModerator(world, nickname);
  const moderatorConsole = await openConsole(world, moderator);
  return {
    ...moderatorConsole,
    moderator,
    read: async page => wordsOf(await moderatorConsole.get(`/console/${page}`)),
    rule: ({id}, ruling, form = {}) =>
      moderatorConsole.post('/console/reports/decision', {
        id,
        ruling,
        until: world.clock.now().toISOString(),
        ...form,
      }),
    ruleOnUser: (user, ruling, form = {}) =>
      moderatorConsole.post('/console/users/decision', {
        id: user.id,
        nickname: user.nickname,
        ruling,
        rule: 'respect',
        until: world.clock.now().toISOString(),
        ...form,
      }),
    /** Undoes the latest hiding or suspension that is in force. */
    async undo(form = {}) {
      const {text} = await moderatorConsole.get('/console/audit?inForce=true');
      const id = text.match(/name="id" value="([\w-]+)"/)?.[1];
      return {
        id,
        ...(await moderatorConsole.post('/console/audit/undo', {id, ...form})),
      };
    },
  };
}

/** Gives a function that moves the clock, and returns the mail sent since its last call. */
export function watchMail(world) {
  const mails = [];
  world.context.mailer = {send: async mail => mails.push(mail)};
  return async (duration = {}) => {
    world.clock.advance(duration);
    await world.sweep();
    await expect.poll(world.jobsLeft, {intervals: [25]}).toBe(0);
    return mails.splice(0).filter(({text}) => /\/(console|about)\//.test(text));
  };
}
