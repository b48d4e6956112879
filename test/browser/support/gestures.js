/** The page's point at a share of the element's width, half way down it. */
async function pointsOn(locator) {
  await locator.scrollIntoViewIfNeeded();
  // gesture-handler takes up a gesture on the next animation frame, which a stopped clock holds back.
  await locator.page().clock.runFor(20);
  const { x, y, width, height } = await locator.boundingBox();
  return (share) => [x + share * width, y + height / 2];
}

/** Drags across an element, `from` one share of its width `to` another. */
export async function drag(locator, from, to) {
  const { mouse } = locator.page();
  const point = await pointsOn(locator);
  await mouse.move(...point(from));
  await mouse.down();
  await mouse.move(...point(to), { steps: 8 });
  await mouse.up();
}

export const swipeLeft = (locator) => drag(locator, 0.9, 0.3);

export async function tapAt(locator, share) {
  const point = await pointsOn(locator);
  await locator.page().mouse.click(...point(share));
}
