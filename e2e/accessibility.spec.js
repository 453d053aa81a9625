import { AxeBuilder } from "@axe-core/playwright";
import { readFileSync } from "node:fs";

import { MIA, person } from "../testing/people.js";
import { expect, test } from "./app.js";

const PEOPLE = [
  MIA,
  person("Maximiliane Schwarzenberger-Oberhausen", "1947-03-15", { notes: "Mag Orchideen." }),
  person("Noah", "2021-03-16"),
  person("Otto", "1950-01-01", { deletedAt: "2025-03-10T00:00:00Z" }),
];

// Runs in the page: text that is cut off or off the screen, and targets under 48 px.
function layoutFaults() {
  const faults = [];
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter((each) => each.checkVisibility());

  for (const element of shown("[dir=auto]:not(input, textarea)")) {
    const range = document.createRange();
    range.selectNodeContents(element);
    const text = range.getBoundingClientRect();
    const control = element.closest("button, [role=switch]");
    const holders = control ? [control] : [element, element.parentElement];
    const boxes = holders.map((holder) => holder.getBoundingClientRect());
    const left = Math.max(0, ...boxes.map((box) => box.left));
    const right = Math.min(window.innerWidth, ...boxes.map((box) => box.right));
    if (text.width > 0 && (text.left < left - 6 || text.right > right + 6))
      faults.push(`Clipped: ${element.textContent}`);
    if (/^[a-z]+\.[a-z]\w+|{{/.test(element.textContent))
      faults.push(`Untranslated: ${element.textContent}`);
  }
  for (const input of shown("input[inputmode=numeric]")) {
    if (input.scrollWidth > input.clientWidth) faults.push(`Clipped: ${input.value}`);
  }
  for (const control of shown(
    "button, input, textarea, [role=switch], [role=radio], [role=checkbox]",
  )) {
    if (Math.min(control.offsetWidth, control.offsetHeight) < 48)
      faults.push(`Small: ${control.outerHTML}`);
  }
  return faults;
}

/** Visits every screen and sheet, and calls `check` with the name of each. */
async function tour({ app, page }, language, check) {
  const words = JSON.parse(readFileSync(`locales/${language}.json`, "utf8"));
  const look = async (name) => {
    await page.evaluate(() => document.fonts.ready);
    await page.waitForTimeout(200);
    await check(name);
  };
  const lookAtSheet = async (name) => {
    const heading = page.getByRole("dialog").getByRole("heading");
    await expect(heading).toBeInViewport();
    await (await heading.elementHandle()).waitForElementState("stable");
    await look(name);
    await page.keyboard.press("Escape");
  };

  await app.open({ people: PEOPLE, answer: "denied" });
  await look("list");
  await page.getByRole("button", { name: words.sort.button.split("{{")[0].trim() }).click();
  await lookAtSheet("sort");
  await app.press(words.action.edit);
  await page.getByRole("checkbox").first().click();
  await look("edit");
  await app.press(words.action.cancel);
  await app.rows.first().click();
  await look("person");
  await app.press(words.action.back);

  await app.press(words.action.add);
  await app.press(words.action.save);
  await look("form-errors");
  await app.field(words.form.name).fill("Mia");
  await app.field(words.form.year).fill("2018-05-10");
  await look("form");
  await app.press(words.action.cancel);

  await app.press(words.settings.title);
  await look("settings");
  await app.press(words.deleted.title);
  await look("deleted");
  await app.press(words.deleted.eraseAll);
  await lookAtSheet("confirm");
  await app.press(words.deleted.restore);
  await look("deleted-empty");

  await page.evaluate(() => localStorage.setItem("birthdays/people", "{"));
  await page.reload();
  await app.text(words.list.empty).waitFor();
  await look("empty");
}

const checkLayout = (page, testInfo) => async (name) => {
  await page.screenshot({ path: testInfo.outputPath(`${name}.png`) });
  expect.soft(await page.evaluate(layoutFaults), name).toEqual([]);
};

test("axe finds nothing on any screen or sheet", async ({ app, page }) => {
  test.slow();
  await tour({ app, page }, "en", async (name) => {
    const { violations } = await new AxeBuilder({ page }).analyze();
    const found = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect.soft(found, name).toEqual([]);
  });
});

for (const [locale, language, order] of [
  ["en-GB", "en", "Day Month Year"],
  ["ko-KR", "ko", "연도 월 일"],
  ["ja-JP", "ja", "年 月 日"],
  ["zh-CN", "zh-Hans", "年 月 日"],
  ["zh-TW", "zh-Hant", "年 月 日"],
  ["es-ES", "es", "Día Mes Año"],
  ["de-DE", "de", "Tag Monat Jahr"],
  ["fr-FR", "fr", "Jour Mois Année"],
]) {
  test.describe(locale, () => {
    test.use({ locale, viewport: { width: 360, height: 740 }, deviceScaleFactor: 2 });

    test("is translated, and nothing is clipped or too small", async ({ app, page }, testInfo) => {
      await tour({ app, page }, language, async (name) => {
        await checkLayout(page, testInfo)(name);
        if (name !== "form") return;
        const labels = await page
          .locator("[inputmode=numeric]")
          .evaluateAll((all) => all.map((each) => each.ariaLabel));
        expect(labels.join(" ")).toBe(order);
      });
      await expect(page.locator("html")).toHaveAttribute("lang", language);
    });
  });
}

test.describe("German at 320 px with text at 200%", () => {
  test.use({ locale: "de-DE", viewport: { width: 320, height: 640 } });

  test("clips nothing", async ({ app, page }, testInfo) => {
    const session = await page.context().newCDPSession(page);
    await session.send("Page.setFontSizes", { fontSizes: { standard: 32 } });
    await tour({ app, page }, "de", checkLayout(page, testInfo));
    await expect(app.text("Hinzufügen")).toHaveCSS("font-size", "34px");
  });
});

test.describe("with reduced motion", () => {
  test.use({ reducedMotion: "reduce" });

  test("a sheet appears in place instead of sliding in", async ({ app, page }) => {
    await app.open({ people: PEOPLE });
    await page.evaluate(() => {
      window.places = new Set();
      (function watch() {
        const top = document.querySelector("[role=dialog] h2")?.getBoundingClientRect().top;
        if (top < window.innerHeight) window.places.add(top);
        requestAnimationFrame(watch);
      })();
    });
    await app.press("Sort: Birthday");
    // No click in the sheet: Playwright would scroll it into view, which moves it too.
    await page.waitForFunction(() => window.places.size > 0);
    await page.clock.runFor(1000);
    expect(await page.evaluate(() => window.places.size)).toBe(1);
  });
});
