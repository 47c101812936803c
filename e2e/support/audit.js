import { expect } from "@playwright/test";
import axe from "axe-core";

const TOUCH = 44;

const ROLES = ["button", "link", "checkbox", "radio", "switch", "tab"];
const CONTROLS = ["input", "textarea", ...ROLES.map((role) => `[role=${role}]`)].join();

async function seriousFindings(page, options) {
  const violations = await page.evaluate(
    async (given) => (await window.axe.run(given)).violations,
    { resultTypes: ["violations"], preload: false, selectors: false, ...options },
  );
  return violations
    .filter(({ impact }) => ["serious", "critical"].includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(-120)} ${failureSummary}`),
    );
}

const smallTargets = (page) =>
  page.locator(CONTROLS).evaluateAll(
    (controls, least) =>
      controls
        // A link within a sentence is as large as its words.
        .filter((one) => one.checkVisibility() && getComputedStyle(one).display !== "inline")
        .filter((one) => Math.min(one.offsetWidth, one.offsetHeight) < least)
        .map(
          (one) =>
            `"${one.ariaLabel ?? one.innerText}" is ${one.offsetWidth} by ${one.offsetHeight}`,
        ),
    TOUCH,
  );

/** Goes from light to dark or back, and waits for the app's frame to follow. */
async function turnScheme(page) {
  const groundOf = () => getComputedStyle(document.querySelector("#root [dir]")).backgroundColor;
  const before = await page.evaluate(groundOf);
  const isDark = await page.evaluate(() => matchMedia("(prefers-color-scheme: dark)").matches);
  await page.emulateMedia({ colorScheme: isDark ? "light" : "dark" });
  await expect.poll(() => page.evaluate(groundOf), { intervals: [20] }).not.toBe(before);
}

/** What is wrong with the screen on show, in light and dark. It is left in the other scheme. */
export async function audit(page) {
  // Once for each page load: it takes longer to start than to run.
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  const findings = [...(await seriousFindings(page)), ...(await smallTargets(page))];
  await turnScheme(page);
  return [...findings, ...(await seriousFindings(page, { runOnly: ["color-contrast"] }))];
}
