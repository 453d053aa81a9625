import { family, MIA, person } from "../testing/people.js";
import { expect, test } from "./app.js";
import { dragRow } from "./drag.js";

const NOAH = person("Noah", "2021-03-16");
const number = (index) => `P${String(index).padStart(2, "0")}`;
const SIXTY = family(60).map((each, index) => ({ ...each, name: number(index) }));

test.describe("west of UTC", () => {
  test.use({ timezoneId: "America/Bogota" });

  test("the evening before is Tomorrow, and midnight makes it Today", async ({ app, page }) => {
    await app.open({ now: "2025-05-06T21:00-05:00", people: [person("Luis", "1990-05-07")] });
    await app.row("Tomorrow").click();
    await expect(app.text("Born May 7, 1990")).toBeVisible();
    await page.clock.fastForward("03:00:00");
    await expect(app.text("Today 🎂")).toBeVisible();
    await expect(app.text("35 y 0 m 0 d")).toBeVisible();
  });
});

test("search says when nothing matches, and edit mode clears it", async ({ app, page }) => {
  await app.open({ people: [MIA, NOAH] });
  await page.getByTestId("people-search").fill("zz");
  await expect(app.text("No matches for 'zz'")).toBeVisible();
  await app.press("Edit");
  await expect(app.rows).toHaveCount(2);
  await app.press("Cancel");
  await expect(app.rows).toHaveCount(2);
});

test("a missing photo leaves the initials", async ({ app, page }) => {
  await app.open({ people: [person("🦊 Finn", "2020-01-01", { photoPath: "gone.jpg" })] });
  await expect(app.text("🦊F")).toBeVisible();
  await expect(page.locator("img")).toHaveCount(0);
});

test("5,000 people mount only a few screens of rows", async ({ app }) => {
  await app.open({ people: family(5000) });
  await expect.poll(app.pending).toHaveLength(64);
  expect(await app.rows.count()).toBeLessThan(50);
});

test("deleting in edit mode waits for Done, and leaves the sort alone", async ({ app, page }) => {
  await app.open({ people: [MIA, NOAH, person("Ada", "2000-12-01")] });
  for (const ending of ["Cancel", "Done"]) {
    await app.press("Edit");
    for (const name of ["Mia", "Noah"]) await page.getByRole("checkbox", { name }).click();
    await app.press("Delete (2)");
    await app.expectOrder(["Ada"]);
    await app.press(ending);
    await expect(app.rows).toHaveCount(ending === "Done" ? 1 : 3);
  }
  await expect(app.button("Sort: Birthday")).toBeVisible();
});

test("Delete Now and Empty All ask first", async ({ app, page }) => {
  const deletedAt = "2025-03-01T00:00:00Z";
  await app.open({ people: family(3).map((each) => ({ ...each, deletedAt })) });
  await app.openDeleted();
  const confirm = (name) => page.getByRole("dialog").getByRole("button", { name }).click();
  await app.button("Delete Now").first().click();
  await confirm("Cancel");
  await app.button("Delete Now").first().click();
  await confirm("Delete Now");
  await app.press("Empty All");
  await expect(app.text("Delete 2 people for good?")).toBeVisible();
  await confirm("Empty All");
  await expect.poll(() => app.stored("people")).toEqual([]);
});

async function savedOrder(app) {
  await app.press("Done");
  await expect(app.button("Sort: Manual")).toBeVisible();
  const people = await app.stored("people");
  return people.sort((a, b) => a.manualOrder - b.manualOrder).map(({ name }) => name);
}

function moved(from, to, people = SIXTY) {
  const names = people.map(({ name }) => name);
  names.splice(to, 0, ...names.splice(from, 1));
  return names;
}

for (const [from, to, beyond] of [
  [3, 0, -20],
  [1, 4, 300],
]) {
  test(`row ${from} of five, flung past row ${to}, lands at that end`, async ({ app, page }) => {
    const people = SIXTY.slice(0, 5);
    await app.open({ people, listPrefs: { sortMode: "manual" } });
    await app.press("Edit");
    await dragRow(page, number(from), number(to), { steps: 2, beyond });
    expect(await savedOrder(app)).toEqual(moved(from, to, people));
  });
}

test.describe("in a list of 60", () => {
  test.use({ hasTouch: true });

  // The list lengthens as rows mount, so centring a row needs half a screen of them below it.
  async function scrollTo(app, page, index) {
    const centre = (row) => row.evaluate((element) => element.scrollIntoView({ block: "center" }));
    const halfScreenBelow = app.row(number(Math.min(index + 5, SIXTY.length - 1)));
    while ((await halfScreenBelow.count()) === 0) {
      await centre(app.rows.last());
      await page.waitForTimeout(100);
    }
    await centre(app.row(number(index)));
  }

  test.beforeEach(async ({ app }) => {
    await app.open({ people: SIXTY, listPrefs: { sortMode: "manual" } });
    await app.press("Edit");
    await app.button("Reorder P00").waitFor();
  });

  for (const [from, to, options] of [
    [41, 38, {}],
    [25, 28, { touch: true }],
    [58, 54, { steps: 2 }],
  ]) {
    test(`row ${from}, scrolled to, lands at ${to} ${JSON.stringify(options)}`, async ({
      app,
      page,
    }) => {
      await scrollTo(app, page, from);
      await dragRow(page, number(from), number(to), options);
      expect(await savedOrder(app)).toEqual(moved(from, to));
    });
  }

  test("a second drag, after scrolling back, lands too", async ({ app, page }) => {
    await scrollTo(app, page, 30);
    await dragRow(page, "P30", "P32");
    await scrollTo(app, page, 29);
    await dragRow(page, "P30", "P27");
    expect(await savedOrder(app)).toEqual(moved(30, 27));
  });

  test("a drag lands after rows above it were deleted", async ({ app, page }) => {
    await scrollTo(app, page, 20);
    for (const name of ["P18", "P19"]) await page.getByRole("checkbox", { name }).check();
    await app.press("Delete (2)");
    await scrollTo(app, page, 20);
    await dragRow(page, "P22", "P17");
    const kept = (names) => names.filter((name) => !["P18", "P19"].includes(name));
    expect(kept(await savedOrder(app))).toEqual(kept(moved(22, 17)));
  });

  // The race is lost only now and then, so it is run several times on a slowed processor.
  test("a quick tap on a handle, just as edit mode opens, locks nothing", async ({ app, page }) => {
    test.slow();
    const session = await page.context().newCDPSession(page);
    await session.send("Emulation.setCPUThrottlingRate", { rate: 3 });
    for (let round = 0; round < 8; round += 1) {
      await app.press("Cancel");
      await app.press("Edit");
      await app.press("Reorder P03");
      const choice = page.getByRole("checkbox", { name: "P04" });
      await choice.click({ timeout: 15_000 });
      await expect(choice).toBeChecked();
    }
  });

  test("a handle that was only tapped does not upset the next drag", async ({ app, page }) => {
    await app.press("Reorder P03");
    await page.getByRole("checkbox", { name: "P04" }).check();
    await scrollTo(app, page, 12);
    const hold = () => expect(app.row("P00")).toBeInViewport({ ratio: 1 });
    await dragRow(page, "P12", "P09", { beyond: -150, hold });
    expect(await savedOrder(app)).toEqual(moved(12, 0));
  });

  for (const touch of [false, true]) {
    test(`the last row, held at the top by ${touch ? "touch" : "mouse"}, scrolls all the way up`, async ({
      app,
      page,
    }) => {
      await scrollTo(app, page, 59);
      const hold = async () => {
        await expect(app.row("P00")).toBeInViewport({ ratio: 1, timeout: 45_000 });
        await expect(app.row("P59")).toBeInViewport();
        await page.waitForTimeout(500);
      };
      await dragRow(page, "P59", "P52", { touch, beyond: -150, hold });
      expect(await savedOrder(app)).toEqual(moved(59, 0));
    });
  }
});
