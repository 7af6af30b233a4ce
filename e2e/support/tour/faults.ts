import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TARGET = 44;

/** Sending axe's source takes longer than running it, so a page that has it is sent nothing new. */
async function axeFor(page: Page): Promise<AxeBuilder> {
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? 'undefined' : undefined;
  // Legacy mode spares opening a second page for each run, and the app has no frames.
  return new AxeBuilder({ page, axeSource }).setLegacyMode().options({ resultTypes: ['violations'] });
}

async function seriousViolations(axe: AxeBuilder): Promise<string[]> {
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`));
}

/** Runs in the page. axe checks names, but lets small targets and bare pressable views pass. */
function layoutFaults(minTarget: number): string[] {
  const CONTROLS =
    'a[href], button, input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';
  const faults: string[] = [];
  const scrollsSideways = (element: Element | null): boolean =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));

  for (const element of document.body.querySelectorAll<HTMLElement>('*')) {
    const { width, height, left, right } = element.getBoundingClientRect();
    if (width * height === 0 || element.closest('[aria-hidden=true], [inert]')) continue;
    const name = element.ariaLabel ?? element.textContent;

    if (element.matches(CONTROLS)) {
      if (Math.round(Math.min(width, height)) < minTarget) faults.push(`${width} by ${height}: ${name}`);
    } else if (element.tabIndex === 0 && getComputedStyle(element).cursor === 'pointer') {
      faults.push(`no role: ${name}`);
    }
    const isContent = element.matches(`${CONTROLS}, div[dir], h1, h2`);
    if (isContent && (left < -1 || right > innerWidth + 1) && !scrollsSideways(element))
      faults.push(`overflows sideways: ${name}`);
  }
  return faults;
}

/** What is wrong with whatever the phone shows, in light and dark. It leaves the phone in the other scheme. */
export async function faultsOn(page: Page): Promise<string[]> {
  const layout = await page.evaluate(layoutFaults, MIN_TARGET);
  // The rule on landmarks is slow, and never serious.
  const inThisScheme = await seriousViolations((await axeFor(page)).disableRules('region'));
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  await page.emulateMedia({ colorScheme: isDark ? 'light' : 'dark' });
  // Colours that are set from code follow a frame later.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  const inTheOther = await seriousViolations((await axeFor(page)).withRules('color-contrast'));
  return [...layout, ...inThisScheme, ...inTheOther];
}
