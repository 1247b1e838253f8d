// In a thread of its own: classifying blocks, and the wasm backend installs
// handlers for the uncaught errors of whatever thread loads it.
import '@tensorflow/tfjs-backend-wasm';
import * as tf from '@tensorflow/tfjs';
import {load} from 'nsfwjs/core';
import {MobileNetV2MidModel} from 'nsfwjs/models/mobilenet_v2_mid';
import type {Scores} from './bands';
import {MODEL, SIDE} from './model';

// nsfwjs's greeting would land among the server's JSON logs.
console.info = () => {};
tf.enableProdMode();
await tf.setBackend('wasm');
const model = await load(MODEL, {modelDefinitions: [MobileNetV2MidModel]});

export default async function classify(pixels: Uint8Array): Promise<Scores> {
  const picture = tf.tensor3d(pixels, [SIDE, SIDE, 3], 'int32');
  const classes = await model
    .classify(picture)
    .finally(() => picture.dispose());
  return Object.fromEntries(
    classes.map(({className, probability}) => [className, probability]),
  ) as Scores;
}
