import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { Page } from '@playwright/test';
import type Axe from 'axe-core';

declare const axe: typeof Axe;

const AXE_SCRIPT = createRequire(import.meta.url).resolve('axe-core/axe.min.js');
const MIN_TARGET = 44;

/** Runs in the page, since sending axe's whole report out of it is slow. */
async function seriousViolations(options: Axe.RunOptions): Promise<string[]> {
  // A change of scheme takes a frame to reach the styles, one to be announced and one for colours set from code.
  for (let frames = 0; frames < 3; frames++) await new Promise(requestAnimationFrame);
  const { violations } = await axe.run({
    ...options,
    resultTypes: ['violations'],
    selectors: false,
    elementRef: true,
    preload: false,
  });
  // axe wants a name to repeat the visible text in order, initials included. A row of figures is better spoken as a
  // sentence, so that rule counts only where a word is left out.
  const isSpoken = (node: Node, name: string): boolean =>
    node instanceof Element
      ? node.ariaHidden === 'true' || [...node.childNodes].every((child) => isSpoken(child, name))
      : (node.textContent?.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? []).every((word) => name.includes(word));
  const isFault = (rule: string, { element }: Axe.NodeResult): boolean =>
    rule !== 'label-content-name-mismatch' ||
    !element?.ariaLabel ||
    !isSpoken(element, element.ariaLabel.toLowerCase());
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes
        .filter((node) => isFault(id, node))
        .map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
    );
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
  const { hasAxe, isDark } = await page.evaluate(() => ({
    hasAxe: 'axe' in window,
    isDark: matchMedia('(prefers-color-scheme: dark)').matches,
  }));
  // The app's content security policy would refuse a script tag.
  if (!hasAxe) await page.evaluate(await readFile(AXE_SCRIPT, 'utf8'));
  const layout = await page.evaluate(layoutFaults, MIN_TARGET);
  // The rule on landmarks is slow, and never serious.
  const inThisScheme = await page.evaluate(seriousViolations, { rules: { region: { enabled: false } } });
  await page.emulateMedia({ colorScheme: isDark ? 'light' : 'dark' });
  const inTheOther = await page.evaluate(seriousViolations, { runOnly: ['color-contrast'] });
  return [...layout, ...inThisScheme, ...inTheOther];
}
