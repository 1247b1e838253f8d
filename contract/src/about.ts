import type {Language} from './languages';

/** The pages that anyone may read, with no account. */
export const aboutPages = [
  'rules',
  'child-safety',
  'privacy',
  'contact',
  'credits',
] as const;
export type AboutPage = (typeof aboutPages)[number];

export const ABOUT_PATH = '/about/';

/** Where an account is deleted without the app. */
export const DELETION_PATH = '/delete-account';

export const aboutPath = (page: AboutPage, language: Language): string =>
  `${ABOUT_PATH}${page}?language=${language}`;
