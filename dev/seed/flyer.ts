import {setTimeout} from 'node:timers/promises';
import {imageRoutes} from '@hitoase/contract/images';
import sharp from 'sharp';
import type {Actor} from '../apiClient';
import type {DevServer} from '../server/startDevServer';
import {uploadImage} from '../uploadImage';

const PHRASE = 'double your money';
const PAPER = {
  width: 800,
  height: 600,
  channels: 3,
  background: '#ffe9a8',
} as const;
const PHRASE_AREA = {left: 0.08, top: 0.41, width: 0.84, height: 0.18};

function drawFlyer(): Promise<Buffer> {
  const fontfile = require.resolve('../../src/assets/fonts/Poppins-Bold.ttf');
  return sharp({create: PAPER})
    .composite(
      ['Run with Max and', PHRASE, 'in just one month!'].map((text, line) => ({
        input: {text: {text, fontfile, font: 'Poppins Bold 62', rgba: true}},
        left: 90,
        top: 150 + line * 120,
      })),
    )
    .jpeg()
    .toBuffer();
}

/** Uploads a scam flyer. The stand-in reads no text, so the seed says what a scanner would. */
export async function uploadFlaggedFlyer(
  {url, context}: DevServer,
  actor: Actor,
): Promise<string> {
  const {scanner} = context;
  context.scanner = {
    scan: async () => ({
      verdict: 'unsure',
      findings: [{cause: 'word', match: PHRASE, area: PHRASE_AREA}],
    }),
  };
  const {id} = await uploadImage(url, actor, await drawFlyer());
  while (!(await actor.call(imageRoutes.read, {id})).inReview) {
    await setTimeout(25);
  }
  context.scanner = scanner;
  return id;
}
