/** The checks that every screen and dialog has to pass. */
import { join } from "node:path";
import { AxeBuilder } from "@axe-core/playwright";
import { expect, test } from "@playwright/test";
import type { Phone } from "./phone";

export const SMALL_PHONE = { width: 320, height: 568 };
const LARGE_TEXT = 1.5;

/** Runs in the page. */
function findLayoutFaults() {
  const root = document.querySelector("[role=dialog]") ?? document.body;
  const shown = (selector: string) =>
    [...root.querySelectorAll<HTMLElement>(selector)].filter(
      (node) => node.checkVisibility() && !node.closest("[aria-hidden=true]"),
    );
  const nameOf = (node: HTMLElement) => (node.ariaLabel ?? node.textContent).slice(0, 50);
  const faults: string[] = [];

  const controls = "button, input, textarea, a, [role=button], [role=radio], [role=switch]";
  for (const node of shown(controls)) {
    const { width, height } = node.getBoundingClientRect();
    if (Math.min(width, height) < 43.5) faults.push(`${width} × ${height}: ${nameOf(node)}`);
  }

  for (const node of shown(`${controls}, [dir=auto]`)) {
    // A map's markers belong wherever their places are.
    if (node.closest("[data-testid=map]")) continue;
    const { left, right } = node.getBoundingClientRect();
    const frame = node.parentElement?.getBoundingClientRect();
    const outside = left < -1 || right > Math.min(innerWidth, frame?.right ?? Infinity) + 1;
    const shortened = getComputedStyle(node).textOverflow === "ellipsis";
    const spills = node.matches("[dir=auto]:not(input)") && node.scrollWidth > node.clientWidth + 1;
    if (outside || (spills && !shortened)) faults.push(`Overflows: ${nameOf(node)}`);
  }
  return faults;
}

/** Runs in the page: sets every text to `scale` times its size, as a phone's setting does. */
function scaleText(scale: number) {
  const nodes = [...document.querySelectorAll<HTMLElement>("[dir=auto], input")].filter(
    (node) => !node.closest("[role=tablist]"),
  );
  const before = nodes.map((node) => {
    const { fontSize, lineHeight } = getComputedStyle(node);
    return { node, fontSize, lineHeight };
  });
  for (const { node, fontSize, lineHeight } of before) {
    const scaled = (size: string) => (scale === 1 ? "" : `${parseFloat(size) * scale}px`);
    node.style.fontSize = scaled(fontSize);
    node.style.lineHeight = scaled(lineHeight);
  }
}

/** With E2E_SHOTS naming a folder, it also saves a picture of each state there. */
export async function inspect({ page }: Phone, name: string) {
  async function checkLayout(state: string) {
    await expect.soft
      .poll(() => page.evaluate(findLayoutFaults), { message: `${name}, ${state}`, timeout: 5000 })
      .toEqual([]);
    const folder = process.env.E2E_SHOTS;
    if (!folder) return;
    await page.waitForTimeout(700);
    await page.screenshot({ path: join(folder, state, `${name}.png`) });
  }

  await test.step(name, async () => {
    // Sending axe to the page again, or listing all that passes, would take longer than the checks.
    const axeSource = (await page.evaluate(() => "axe" in window)) ? ";" : undefined;
    const { violations } = await new AxeBuilder({ page, axeSource })
      .options({ resultTypes: ["violations"] })
      .setLegacyMode()
      .analyze();
    const grave = violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
    expect.soft(grave, name).toEqual([]);

    await checkLayout("plain");
    await page.evaluate(scaleText, LARGE_TEXT);
    await checkLayout("large");
    await page.evaluate(scaleText, 1);
  });
}
