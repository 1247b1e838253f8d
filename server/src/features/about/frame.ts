import {aboutPages, aboutPath, DELETION_PATH} from '@hitoase/contract/about';
import {languages, type Language} from '@hitoase/contract/languages';
import type {Request, Response} from 'express';
import type {Context} from '../../platform/context';
import {languageOf} from '../../platform/http/api';
import {renderView} from '../../platform/http/pages';

/** The app names its own language, which may not be the browser's. */
export const chosenLanguage = (request: Request): Language =>
  languages.find(known => known === request.query.language) ??
  languageOf(request);

/** Sends a view inside the frame of views/about-frame.eta. */
export function sendAboutPage(
  {site}: Context,
  response: Response,
  view: string,
  data: object,
): void {
  const language = chosenLanguage(response.req);
  const frame = {
    pages: aboutPages,
    pathOf: aboutPath,
    deletionPath: `${DELETION_PATH}?language=${language}`,
    otherLanguage: languages.find(other => other !== language),
    contactEmail: site.contactEmail,
  };
  response.send(renderView(view, {...frame, ...data}, language));
}
