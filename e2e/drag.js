import { expect } from "@playwright/test";

async function centreOf(locator) {
  // A drag that passed the screen's edge by mistake would scroll the list, and land elsewhere.
  await expect(locator).toBeInViewport({ ratio: 1 });
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

const mouseOf = async ({ mouse }) => ({
  down: ({ x, y }) => mouse.move(x, y).then(() => mouse.down()),
  move: ({ x, y }) => mouse.move(x, y),
  up: () => mouse.up(),
});

async function fingerOf(page) {
  const session = await page.context().newCDPSession(page);
  const touch = (type) => (point) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints: point ? [point] : [] });
  return { down: touch("touchStart"), move: touch("touchMove"), up: touch("touchEnd") };
}

/** Drags one row's handle onto another row's. `hold` runs before letting go. */
export async function dragRow(page, name, ontoName, { touch, steps = 15, hold, beyond = 0 } = {}) {
  const handle = (of) => page.getByRole("button", { name: `Reorder ${of}`, exact: true });
  await handle(name).waitFor();
  await page.waitForTimeout(300);
  const [from, to] = [await centreOf(handle(name)), await centreOf(handle(ontoName))];
  const pointer = await (touch ? fingerOf : mouseOf)(page);

  await pointer.down(from);
  await page.waitForTimeout(100);
  for (let step = 1; step <= steps; step += 1) {
    await pointer.move({ x: from.x, y: from.y + ((to.y + beyond - from.y) * step) / steps });
    await page.waitForTimeout(20);
  }
  await hold?.();
  await pointer.up();
  await page.waitForTimeout(500);
}
