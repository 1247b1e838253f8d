import {aboutPages, aboutPath} from '@hitoase/contract/about';
import {expect, test} from '../harness/serverTest';

const read = async (world, path, language = 'en') =>
  (
    await fetch(world.url + path, {headers: {'Accept-Language': language}})
  ).text();

test('anyone can read the public pages, in either language', async ({
  world,
}) => {
  const headings = async language =>
    Promise.all(
      aboutPages.map(
        async page =>
          (await read(world, aboutPath(page, language))).match(/<h1>(.*)</)[1],
      ),
    );

  expect(await headings('en')).toEqual([
    'Community rules',
    'Child safety standards',
    'What we store',
    'Contact us',
    'Data credits',
  ]);
  expect(await headings('ja')).toEqual([
    'コミュニティルール',
    '子どもの安全に関する基準',
    '保存する情報',
    'お問い合わせ',
    'データの出典',
  ]);
  expect(await read(world, '/about/rules', 'ja')).toContain('24時間以内');
});

test("the contact page gives the operator's address, and markup stays text", async ({
  world,
}) => {
  world.context.site.contactEmail = '"<b>"@example.com';

  const page = await read(world, '/about/contact?language="><b>');

  expect(page).toContain('mailto:&quot;&lt;b&gt;&quot;@example.com');
  expect(page).not.toContain('<b>');
});

test('the pages say what the stores ask of them', async ({world}) => {
  expect(await read(world, '/about/rules')).toContain(
    'no objectionable content and no abusive users',
  );
  expect(await read(world, '/about/child-safety')).toContain(
    `mailto:${world.context.site.contactEmail}`,
  );
  const privacy = await read(world, '/about/privacy');
  expect(privacy).toContain('whatever you choose about crash reports');
  expect(privacy).toContain('href="/delete-account?language=en"');
});
