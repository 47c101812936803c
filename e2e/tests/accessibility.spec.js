import { readFile } from "node:fs/promises";
import path from "node:path";
import { glob } from "tinyglobby";

import { audit } from "../support/audit.js";
import { expect, test } from "../support/fixtures.js";
import { addModerator } from "../support/moderating.js";
import { setStage, TOURS } from "../support/tours.js";

// A sheet that was still fading in would have too little contrast.
test.use({ contextOptions: { reducedMotion: "reduce", serviceWorkers: "block" } });

const isLink = (way) => typeof way === "string";

/** From the route tables' source, since Node cannot load what they import. */
async function readRoutePaths() {
  const cwd = path.join(import.meta.dirname, "../../frontend/src");
  const files = await glob("{screens,navigation}/**/{routes,tabs}.js", { cwd, absolute: true });
  const source = (await Promise.all(files.map((file) => readFile(file, "utf8")))).join();
  return [...source.matchAll(/\bpath: "(.*?)"/g)].map(([, routePath]) => routePath);
}

const patternOf = (routePath) =>
  new RegExp(`^/${routePath.replace(/\/:\w+(\??)/g, "(/[^/]+)$1")}(\\?|$)`);

test("the tours reach every route and tab", async () => {
  const paths = await readRoutePaths();
  const links = Object.values(TOURS).flatMap((stops) => stops.map(([way]) => way).filter(isLink));
  const routeOf = (link) => paths.find((one) => one !== "*" && patternOf(one).test(link)) ?? "*";
  expect(paths).toEqual(expect.arrayContaining(["favourites", "campsites/:id"]));
  expect(new Set(links.map(routeOf))).toEqual(new Set(paths));
});

/** As the browser's back and forward buttons do, which loads no page. */
const follow = (page, link) =>
  page.evaluate((address) => {
    history.pushState(null, "", address);
    dispatchEvent(new PopStateEvent("popstate"));
  }, link);

test("every screen passes axe in light and dark, and has 44 px targets", async ({
  server,
  patch,
  openApp,
  t,
}) => {
  test.slow();
  await addModerator(server);
  const { people, gaps } = await setStage({ server, patch });
  const wording = (words) => t(words, { defaultValue: words });

  async function goTo(page, way) {
    if (isLink(way))
      return follow(
        page,
        way.replace(/{(\w+)}/g, (_, gap) => gaps[gap]),
      );
    const [role, name] = way;
    await page
      .getByRole(role, { name: wording(name), disabled: false })
      .first()
      .press("Enter");
  }

  for (const [who, stops] of Object.entries(TOURS)) {
    const page = await openApp("/about", { as: people[who], onboarded: who !== "guest" });
    await page.getByRole("main").waitFor();
    for (const [way, words] of stops) {
      await test.step(`${who}: ${way}`, async () => {
        await goTo(page, way);
        await expect
          .soft(page.getByText(wording(words)).filter({ visible: true }))
          .not.toHaveCount(0);
        await expect.soft(page.getByRole("progressbar")).toHaveCount(0);
        // A sheet gets its role just after it is drawn.
        await expect.soft(page.locator("[aria-modal]:not([role])")).toHaveCount(0);
        expect.soft(await audit(page), `${who}: ${way}`).toEqual([]);
      });
    }
    await page.close();
  }
});
