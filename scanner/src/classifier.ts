import '@tensorflow/tfjs-backend-wasm';
import * as tf from '@tensorflow/tfjs';
import {load} from 'nsfwjs/core';
import {MobileNetV2MidModel} from 'nsfwjs/models/mobilenet_v2_mid';
import {MODEL, type Scores, type View} from './examination';
import {edit, type Box, type Picture} from './picture';

/** The model reads a square of RGB pixels with this side. */
const SIDE = 224;

// nsfwjs's greeting would land among the server's JSON logs.
console.info = () => {};
tf.enableProdMode();
await tf.setBackend('wasm');
const model = await load(MODEL, {modelDefinitions: [MobileNetV2MidModel]});

export async function classify(picture: Picture, box: Box): Promise<View> {
  const pixels = await edit(picture)
    .extract(box)
    // Squeezed, since a crop would leave the edges unseen.
    .resize(SIDE, SIDE, {fit: 'fill'})
    .raw()
    .toBuffer();
  const tensor = tf.tensor3d(pixels, [SIDE, SIDE, 3], 'int32');
  const classes = await model.classify(tensor).finally(() => tensor.dispose());
  const scores = Object.fromEntries(
    classes.map(({className, probability}) => [className, probability]),
  ) as Scores;
  return {box, scores};
}
