import {palettes, tiles} from '@hitoase/contract/colours';
import {Eta} from 'eta';
import express, {Router, type Response} from 'express';
import {formatDate, type DateStyle} from '../../../../translations/formats';
import {translator} from '../../../../translations/translator';
import {serverPath} from '../../paths';
import {languageOf} from './api';

const views = new Eta({views: serverPath('views'), cache: true});

/** Sends a template from views/, which also gets `t`, `date` and `language`. */
export function sendPage(response: Response, view: string, data: object): void {
  const language = languageOf(response.req);
  const t = translator.getFixedT(language);
  const date = (moment: string, style: DateStyle): string =>
    formatDate(moment, style, language);
  response.send(views.render(view, {...data, t, date, language}));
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
