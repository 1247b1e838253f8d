import {expect} from '@playwright/test';
import axe from 'axe-core';

export async function violationsOf(page) {
  // Loading axe takes longer than running it, so a page keeps its copy.
  if (await page.evaluate(() => !window.axe)) {
    await page.evaluate(axe.source);
  }
  return page.evaluate(async () => {
    // The pages' security policy refuses the requests that preloading makes.
    const options = {preload: false, resultTypes: ['violations']};
    return (await window.axe.run(options)).violations;
  });
}

export const expectAccessible = async page =>
  expect(await violationsOf(page)).toEqual([]);
