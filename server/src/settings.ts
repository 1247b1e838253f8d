import {z} from 'zod';

const required = z.string('is missing').min(1, 'is missing');

const key = required
  .transform(value => Buffer.from(value, 'base64'))
  .refine(({length}) => length === 32, 'must be 32 bytes in base64');

const address = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({protocol, error: `must be an address like ${example}`});

const mailbox = required.pipe(
  z.string().includes('@', 'must be an e-mail address'),
);

const storePage = (example: string): z.ZodType<string | undefined> =>
  z.preprocess(url => url || undefined, address(/^https$/, example).optional());

const KEY_ID = 'must be a list like 1:<key>,2:<key>, with ids from 1 to 255';

const settings = z.object({
  DATABASE_URL: required,
  PUBLIC_URL: required
    .pipe(address(/^https?$/, 'https://hitoase.example'))
    .transform(url => new URL(url).origin),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a number').default(4000),
  PROXY_HOPS: z.coerce.number('must be a number').default(0),
  ENCRYPTION_KEYS: required
    .transform(list => list.split(',').map(pair => pair.trim().split(':')))
    .pipe(
      z.array(
        z.tuple(
          [
            z.coerce
              .number<string>(KEY_ID)
              .int(KEY_ID)
              .min(1, KEY_ID)
              .max(255, KEY_ID),
            key,
          ],
          KEY_ID,
        ),
      ),
    )
    .transform(pairs => new Map(pairs)),
  INDEX_KEY: key,
  SMTP_URL: required.pipe(address(/^smtps?$/, 'smtps://mail.example:465')),
  MAIL_FROM: mailbox,
  CONTACT_EMAIL: mailbox,
  MEDIA_DIR: required,
  APPLE_TEAM_ID: z.string().optional(),
  ANDROID_FINGERPRINTS: z
    .string()
    .optional()
    .transform(list => list?.match(/[^\s,]+/g) ?? undefined),
  APP_STORE_URL: storePage('https://apps.apple.com/jp/app/id123'),
  PLAY_STORE_URL: storePage(
    'https://play.google.com/store/apps/details?id=jp.hitoase.app',
  ),
  IMAGE_SCANNER_MODULE: z.string().optional(),
  WORD_LIST_FILE: z.string().optional(),
  PUSH_SENDER_MODULE: z.string().optional(),
});

/** Throws an error that names every setting that is missing or wrong. */
export function readSettings(
  env: NodeJS.ProcessEnv,
): z.output<typeof settings> {
  const {data, error} = settings.safeParse(env);
  if (error) {
    const problems = error.issues.map(
      ({path, message}) => `${String(path[0])} ${message}.`,
    );
    throw new Error([...problems, 'See .env.example.'].join('\n'));
  }
  return data;
}
