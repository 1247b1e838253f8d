import path from 'node:path';
import express, {type Express} from 'express';
import webpack from 'webpack';
import {previewDir, webpackConfig} from './webpack.config';

type Mode = 'development' | 'production';

/** Bundles the browser preview. In development it goes on watching. */
export const buildPreview = (mode: Mode): Promise<void> =>
  new Promise((resolve, reject) => {
    webpack(webpackConfig(mode), (error, stats) => {
      if (error || stats?.hasErrors()) {
        console.error(error ?? stats?.toString('errors-only'));
        reject(new Error('The preview did not compile.'));
      }
      resolve();
    });
  });

/** Serves the bundle, and tells it where the server is. */
export const previewApp = (mode: Mode, serverUrl: string): Express =>
  express()
    .get('/settings.js', (_, response) => {
      response.type('js').send(`SERVER_URL = ${JSON.stringify(serverUrl)};`);
    })
    .use(express.static(previewDir(mode)))
    .use((_, response) => {
      response.sendFile('index.html', {root: path.join(__dirname, 'browser')});
    });
