import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import path from 'node:path';

const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const SIZES = {
  large: { width: 320, height: 640, text: 32 },
  small: { width: 320, height: 640, text: 16 },
  desktop: { width: 1280, height: 800, text: 16 },
  phone: { width: 390, height: 844, text: 16 },
};

const clippedText = () =>
  [...document.querySelectorAll('div[dir="auto"], h1, h2')]
    .filter(
      text =>
        text.checkVisibility({ visibilityProperty: true }) &&
        !text.closest('[aria-hidden="true"]'),
    )
    .filter(text => {
      const { left, right } = text.getBoundingClientRect();
      return (
        left < -1 ||
        right > window.innerWidth + 1 ||
        text.scrollWidth > text.clientWidth + 1
      );
    })
    .map(text => text.textContent);

/**
 * Checks the screen as it stands: no text clipped at any size, 200% text
 * included, and no WCAG 2.2 AA violation. With SHOTS set to a folder, it also
 * saves a picture at each size.
 */
export const look = async (page, name) => {
  for (const [size, { text, ...viewport }] of Object.entries(SIZES)) {
    await page.setViewportSize(viewport);
    await page.evaluate(
      px => (document.documentElement.style.fontSize = `${px}px`),
      text,
    );
    await expect
      .poll(() => page.evaluate(clippedText), `${name}, ${size}`)
      .toEqual([]);
    if (process.env.SHOTS) {
      await page.waitForTimeout(600);
      await page.screenshot({
        path: path.join(process.env.SHOTS, `${name}.${size}.png`),
      });
    }
  }
  const violations = async () =>
    (
      await new AxeBuilder({ page }).setLegacyMode().withTags(WCAG).analyze()
    ).violations.map(
      ({ id, nodes }) =>
        `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`,
    );
  // A sheet may still be sliding into place.
  await expect.poll(violations, { message: name, timeout: 30000 }).toEqual([]);
};
