import {palettes, tiles} from '@hitoase/contract/colours';
import type {Language} from '@hitoase/contract/languages';
import {Eta} from 'eta';
import express, {Router, type Response} from 'express';
import {formatDate, type DateStyle} from '../../../../translations/formats';
import {translator} from '../../../../translations/translator';
import {serverPath} from '../../paths';
import {languageOf} from './api';

const views = new Eta({views: serverPath('views'), cache: true});

/** Fills a template from views/, which also gets `t`, `date` and `language`. */
export function renderView(
  view: string,
  data: object,
  language: Language,
): string {
  const t = translator.getFixedT(language);
  const date = (moment: string, style: DateStyle): string =>
    formatDate(moment, style, language);
  return views.render(view, {...data, t, date, language});
}

export function sendPage(response: Response, view: string, data: object): void {
  response.send(renderView(view, data, languageOf(response.req)));
}

const variables = (colours: Record<string, string>): string =>
  Object.entries(colours)
    .map(([role, colour]) => `--${role}:${colour}`)
    .join(';');

const THEME = `:root{${variables({...tiles, ...palettes.light})}}
@media (prefers-color-scheme:dark){:root{${variables(palettes.dark)}}}`;

export const pageAssets = Router()
  .use((_, response, next) => {
    response.setHeader('Cache-Control', 'public, max-age=3600');
    next();
  })
  .get('/theme.css', (_, response) => {
    response.type('css').send(THEME);
  })
  .use('/fonts', express.static(serverPath('../src/assets/fonts')))
  .use(express.static(serverPath('views/assets')));
