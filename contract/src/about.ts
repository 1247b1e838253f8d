import type {Language} from './languages';

/** The pages that anyone may read, with no account. */
export const aboutPages = ['rules', 'privacy', 'contact', 'credits'] as const;
export type AboutPage = (typeof aboutPages)[number];

export const ABOUT_PATH = '/about/';

export const aboutPath = (page: AboutPage, language: Language): string =>
  `${ABOUT_PATH}${page}?language=${language}`;
