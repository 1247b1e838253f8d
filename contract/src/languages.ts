export const languages = ['en', 'ja'] as const;
export type Language = (typeof languages)[number];

/** Japanese for a tag such as `ja-JP`, and English for anything else. */
export const toLanguage = (tag: unknown): Language =>
  typeof tag === 'string' && tag.startsWith('ja') ? 'ja' : 'en';
