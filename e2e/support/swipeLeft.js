/** Drags from the middle of `locator` to the left by `distance` pixels. */
exports.swipeLeft = async (locator, distance = 170) => {
  await locator.hover();
  const { mouse } = locator.page();
  const { x, y, width, height } = await locator.boundingBox();
  await mouse.down();
  await mouse.move(x + width / 2 - distance, y + height / 2, { steps: 12 });
  await mouse.up();
};
