/** Drags the map under the venue's pin, which moves the pin south. */
export async function dragMapUp(page, points) {
  await page.getByRole('application').hover();
  await page.mouse.move(195, 330);
  await page.mouse.down();
  await page.mouse.move(195, 330 - points, {steps: 5});
  await page.mouse.up();
}
