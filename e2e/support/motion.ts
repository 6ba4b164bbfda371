/** Waiting for things to stop moving, counted in drawn frames so that a busy machine can't fool it. */
import { expect, type Locator } from "@playwright/test";

/** Runs in the page: the middle of `node`, once it has stayed there for some frames. */
async function settle(node: Element) {
  // The page's requestAnimationFrame follows the test's clock; an observer follows real frames.
  const nextFrame = () =>
    new Promise<DOMRectReadOnly | undefined>((resolve) => {
      const observer = new IntersectionObserver(([entry]) => {
        observer.disconnect();
        resolve(entry?.boundingClientRect);
      });
      observer.observe(node);
    });
  let point = { x: NaN, y: NaN };
  for (let still = 0; still < 5;) {
    const { x = 0, y = 0, width = 0, height = 0 } = (await nextFrame()) ?? {};
    const before = point;
    point = { x: Math.round(x + width / 2), y: Math.round(y + height / 2) };
    still = point.x === before.x && point.y === before.y ? still + 1 : 0;
  }
  return point;
}

/** A sheet finds its height over several frames, and a press that it slides away from is lost. */
export async function waitForSheet(control: Locator) {
  const inSheet = await control.evaluate((node) => node.closest("[data-testid=sheet]") !== null);
  if (inSheet) await control.evaluate(settle);
}

/** The middle of an element, once it has stopped moving, however slowly. */
export async function restingPoint(element: Locator) {
  let point = { x: NaN, y: NaN };
  await expect(async () => {
    const before = point;
    point = await element.evaluate(settle);
    expect(point).toEqual(before);
  }).toPass({ intervals: [200], timeout: 30_000 });
  return point;
}
