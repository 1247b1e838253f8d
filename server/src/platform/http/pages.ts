import path from 'node:path';
import {palettes, tiles} from '@hitoase/contract/colours';
import type {Language} from '@hitoase/contract/languages';
import {Eta} from 'eta';
import express, {Router, type Handler, type Response} from 'express';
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
@media screen and (prefers-color-scheme:dark){:root{${variables(palettes.dark)}}}
.dark{${variables(palettes.dark)}}`;

const browserBuild = (name: string, folder: string): Handler =>
  express.static(
    path.join(require.resolve(`${name}/package.json`), '..', folder),
  );

export const pageAssets = Router()
  .use((_, response, next) => {
    response.setHeader('Cache-Control', 'public, max-age=3600');
    next();
  })
  .get('/theme.css', (_, response) => {
    response.type('css').send(THEME);
  })
  .use('/fonts', express.static(serverPath('../src/assets/fonts')))
  .use('/morphdom', browserBuild('morphdom', 'dist'))
  // Socket.IO's own route compresses its client for each visitor, at Brotli's slowest.
  .use('/socket.io', browserBuild('socket.io', 'client-dist'))
  .use(express.static(serverPath('views/assets')));
