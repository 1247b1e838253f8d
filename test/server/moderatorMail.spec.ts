import {appointModerator} from '../harness/console';
import {hostEvent, signUpMany} from '../harness/events';
import {expectFlag, pendingPicture} from '../harness/images';
import {signInModerator, report, watchMail} from '../harness/reports';
import {expect, test} from '../harness/serverTest';

const mailAbout = (subject, text) => ({
  subject: expect.stringContaining(subject),
  text: expect.stringMatching(text),
});

test('a moderator is mailed at once, then every 15 minutes at most, at 20 hours and when overdue', async ({
  world,
}) => {
  const [aki, ren, yui] = await signUpMany(world, 3);
  const {email} = await appointModerator(world, '<b>Mio</b>');
  const mailsAfter = watchMail(world);
  await report(aki, 'user', ren, {note: 'A secret'});

  const first = await mailsAfter();
  // It has no HTML part, so markup stays text.
  expect(first).toEqual([
    {
      to: email,
      ...mailAbout(
        'something new',
        /<b>Mio<\/b>.+1 report:.+\/console\/reports/s,
      ),
    },
  ]);
  expect(first[0].text).not.toContain('secret');

  await report(yui, 'user', ren);
  const photo = await pendingPicture(world, ren);
  await hostEvent(ren, {photoIds: [photo.id]});
  await expectFlag(world, photo, 'unsure');
  expect(await mailsAfter({minutes: 13})).toEqual([]);
  expect(await mailsAfter({minutes: 2})).toMatchObject([
    mailAbout(
      'something new',
      /1 report:.+1 flagged image:.+\/console\/flagged/s,
    ),
  ]);

  const all = /2 reports:.+1 flagged image:/s;
  expect(await mailsAfter({hours: 19, minutes: 43})).toEqual([]);
  expect(await mailsAfter({minutes: 2})).toMatchObject([
    mailAbout('due within 4 hours', all),
  ]);
  expect(await mailsAfter({hours: 3, minutes: 58})).toEqual([]);
  expect(await mailsAfter({minutes: 2})).toMatchObject([
    mailAbout('overdue', all),
  ]);
  expect(await mailsAfter({days: 60})).toEqual([]);
  expect(await (await signInModerator(world)).read('reports')).toContain(
    'Overdue 2',
  );
});

test('every moderator is mailed but the one who was reported', async ({
  world,
}) => {
  const [mio, ...others] = [
    await appointModerator(world),
    await appointModerator(world),
    await appointModerator(world),
  ];
  const mailsAfter = watchMail(world);

  await report(await world.signUp(), 'user', mio);

  expect((await mailsAfter()).map(({to}) => to).sort()).toEqual(
    others.map(({email}) => email).sort(),
  );
});
