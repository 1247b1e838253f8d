import {readFile} from 'node:fs/promises';
import {gunzipSync} from 'node:zlib';
import {createOCREngine} from 'tesseract-wasm';
import {loadWasmBinary} from 'tesseract-wasm/node';
import {edit, toImageData, type Picture} from '../picture';

/** Tesseract's page modes for a line: fitted to its letters, or taken as it is. */
export const modes = {fitted: '7', raw: '13'};

export interface Rendering {
  picture: Picture;
  mode: string;
}

export interface Reading {
  text: string;
  /** From 0 to 1. */
  confidence: number;
}

// Tesseract's remarks about its models would land among the server's JSON logs.
console.warn = () => {};

async function loadReader(
  language: string,
): Promise<(line: Rendering) => Promise<Reading>> {
  const model = import.meta.resolve(
    `@tesseract.js-data/${language}/4.0.0_best_int/${language}.traineddata.gz`,
  );
  const engine = await createOCREngine({wasmBinary: await loadWasmBinary()});
  engine.loadModel(gunzipSync(await readFile(new URL(model))));
  engine.setVariable('tessedit_do_invert', '0');

  return async ({picture, mode}) => {
    engine.loadImage(
      await toImageData(
        edit(picture).extend({left: 12, right: 12, background: 'white'}),
      ),
    );
    // Loading an image resets the mode.
    engine.setVariable('tessedit_pageseg_mode', mode);
    const [line] = engine.getTextBoxes('line');
    return {text: line?.text.trim() ?? '', confidence: line?.confidence ?? 0};
  };
}

export const readJapanese = await loadReader('jpn');
/** Expects a vertical column that has been rotated to lie flat. */
export const readVertical = await loadReader('jpn_vert');
export const readEnglish = await loadReader('eng');
