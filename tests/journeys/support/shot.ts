import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

const OTHER_WIDTHS = [320, 1280];

const painted = (page: Page) =>
  page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));

/**
 * With SCREENS=1, saves the page to screens/ in light and dark and checks both with axe. A `main` screen is also saved
 * narrow and wide. Otherwise it does nothing, which keeps the journeys quick.
 */
export async function shot(page: Page, name: string, { main = false } = {}): Promise<void> {
  if (!process.env.SCREENS) return;
  const save = async (variant: string) => {
    await painted(page);
    await page.screenshot({ path: `screens/${name}.${variant}.png`, animations: "disabled" });
  };

  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await painted(page).then(() => new AxeBuilder({ page }).analyze());
    await save(colorScheme);
    const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
    const problems = serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
    expect.soft(problems, `axe on ${name}, ${colorScheme}`).toEqual([]);
  }

  if (!main) return;
  const viewport = page.viewportSize()!;
  for (const width of OTHER_WIDTHS) {
    await page.setViewportSize({ ...viewport, width });
    await save(String(width));
  }
  await page.setViewportSize(viewport);
}
