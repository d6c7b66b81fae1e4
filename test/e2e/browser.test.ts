import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { findLayoutFaults } from './findLayoutFaults';
import { enterState, FLOWS } from '../../scripts/preview/flows';
import { startPreview } from '../../scripts/preview/startPreview';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

let preview;

before(async () => {
  preview = await startPreview();
});
after(() => preview.stopPreview());

test('add a racket, log a match, and find both after a restart', async () => {
  const app = await preview.openApp('data=empty', PHONE);
  await app.pressControls('Add racket');
  await app.fillFields({ Name: 'Blade 98', Tension: '52' });
  await app.pressControls('Save', 'Add record', 'Increase tension', 'Increase tension', 'Save');
  await app.page.getByLabel('Perceived 48 lbs → estimated 47.5 lbs').waitFor();

  await app.loadApp();
  const cardLabel = await app.findControl('Blade 98').getAttribute('aria-label');
  assert.match(cardLabel, /^Blade 98, 47\.5 lbs, Fresh, 19 matches left, Restring \w{3} \d/);
  await app.page.close();
});

test('saving scrolls an offscreen field error into view', async () => {
  const app = await preview.openApp('data=season', SMALL_PHONE);
  await app.pressControls('Add record');
  await app.fillFields({ Note: 'x'.repeat(501) });
  await app.pressControls('Date', 'Cancel', 'Save');

  const footerBox = await app.page.getByText('Check the fields marked above').boundingBox();
  const errorBottom = await app.page.waitForFunction((footerTop) => {
    const { bottom } = document.querySelector('[role=alert]').getBoundingClientRect();
    return bottom < footerTop - 20 && bottom;
  }, footerBox.y);
  assert.ok((await errorBottom.jsonValue()) > 0);
  await app.page.close();
});

for (const [name, { query, states }] of Object.entries(FLOWS)) {
  test(`the "${name}" flow has no small target, overflow or console warning`, async () => {
    const app = await preview.openApp(query, PHONE);
    const faults = [];
    for (const state of states) {
      await enterState(app, state);
      for (const viewport of [SMALL_PHONE, PHONE]) {
        await app.resizeViewport(viewport);
        const stateFaults = await app.page.evaluate(findLayoutFaults);
        faults.push(...stateFaults.map((fault) => `${state.name} at ${viewport.width}: ${fault}`));
      }
    }
    await app.page.close();
    assert.deepEqual([...faults, ...app.consoleProblems], []);
  });
}
