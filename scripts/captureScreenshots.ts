import { join } from 'node:path';
import { parseArgs } from 'node:util';

import type { Page } from 'playwright-core';

import { UNITS } from '@/domain/schemas';

import { enterState, FLOWS } from './preview/flows';
import type { Viewport } from './preview/PreviewPage';
import { startPreview } from './preview/startPreview';

const OUTPUT_DIRECTORY = 'build/screenshots';
const SIZES = ['320x568', '390x844', '430x932'];
const MAX_EXTRA_HEIGHT = 1600;
const DEVICE_SCALE_FACTOR = 2;

/** Scrolls the screen to its top, and returns the height of the content below the viewport. */
function resetScroll(page: Page): Promise<number> {
  return page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      (element) => getComputedStyle(element).overflowY === 'auto',
    );
    scrollViews.forEach((element) => (element.scrollTop = 0));
    const visibleViews = scrollViews.filter((element) => !element.closest('[aria-hidden=true]'));
    return Math.max(
      0,
      ...visibleViews.map((element) => element.scrollHeight - element.clientHeight),
    );
  });
}

/** Imitates a 130% font scale, which a browser lacks. Titles and figures have a cap, and stay as they are. */
function enlargeText(page: Page): Promise<void> {
  return page.evaluate(() => {
    const rules = [...document.styleSheets].flatMap(({ cssRules }) => [...cssRules]);
    for (const { style } of rules.filter((rule) => rule instanceof CSSStyleRule)) {
      if (parseFloat(style.fontSize) <= 18) style.fontSize = `calc(${style.fontSize} * 1.3)`;
      if (parseFloat(style.lineHeight) <= 26) style.lineHeight = `calc(${style.lineHeight} * 1.3)`;
    }
  });
}

/** Captures what the phone shows and, when the screen scrolls, all of its content as well. */
async function captureScene(page: Page, viewport: Viewport, basePath: string): Promise<void> {
  const hiddenHeight = await resetScroll(page);
  await page.screenshot({ path: `${basePath}.png` });
  if (hiddenHeight === 0) return;
  await page.setViewportSize({
    ...viewport,
    height: viewport.height + Math.min(hiddenHeight, MAX_EXTRA_HEIGHT),
  });
  await page.screenshot({ path: `${basePath}.full.png` });
  await page.setViewportSize(viewport);
}

async function captureScreenshots(): Promise<void> {
  const { values: options } = parseArgs({
    options: {
      size: { type: 'string', multiple: true, default: SIZES },
      unit: { type: 'string', multiple: true, default: [...UNITS] },
      'large-text': { type: 'boolean', default: false },
      flow: { type: 'string', multiple: true, default: Object.keys(FLOWS) },
    },
  });
  const runs = options.size.flatMap((size) =>
    options.unit.flatMap((unit) => options.flow.map((flowName) => ({ size, unit, flowName }))),
  );

  const preview = await startPreview();
  try {
    for (const { size, unit, flowName } of runs) {
      const flow = FLOWS[flowName];
      const [width, height] = size.split('x').map(Number);
      if (!flow || !width || !height)
        throw new Error(`Unknown --flow "${flowName}" or invalid --size "${size}"`);

      const app = await preview.openApp(
        `${flow.query}&unit=${unit}`,
        { width, height },
        DEVICE_SCALE_FACTOR,
      );
      const directory = join(
        OUTPUT_DIRECTORY,
        `${size}-${unit}${options['large-text'] ? '-large-text' : ''}`,
      );
      if (options['large-text']) await enlargeText(app.page);
      for (const state of flow.states) {
        await enterState(app, state);
        await captureScene(app.page, { width, height }, join(directory, state.name));
      }
      await app.page.close();
      console.log(`${directory}: ${flowName}`, ...new Set(app.consoleProblems));
    }
  } finally {
    await preview.stopPreview();
  }
}

void captureScreenshots();
