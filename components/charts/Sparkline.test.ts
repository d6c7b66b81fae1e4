import { screen } from '@testing-library/react-native';

import { createLogbook, createRestring } from '@/test/factories';
import { renderApp } from '@/test/renderApp';

/** Renders the sparkline of a racket strung `valueCount` times at 47.5 lbs. */
async function renderShapes(valueCount) {
  await renderApp(
    createLogbook({
      restrings: Array.from({ length: valueCount }, () => createRestring({ tensionLbs: 47.5 })),
    }),
  );
  const chart = screen.getByRole('img', { name: /^Tension/ });
  return {
    dots: chart.queryAll(({ type }) => type === 'RNSVGCircle').map(({ props }) => props),
    paths: chart.queryAll(({ type }) => type === 'RNSVGPath').map(({ props }) => props.d),
  };
}

test('one value is drawn as a point', async () => {
  const { dots, paths } = await renderShapes(1);
  expect(paths).toEqual([]);
  expect(dots.map(({ cx, cy }) => Number.isFinite(cx + cy))).toEqual([true]);
});

test('two equal values are drawn as a flat line', async () => {
  const { paths } = await renderShapes(2);
  const coordinates = paths
    .at(-1)
    .match(/[\d.]+/g)
    .map(Number);
  expect(coordinates.at(-2)).toBeGreaterThan(coordinates[0]);
  expect(coordinates.at(-1)).toBe(coordinates[1]);
});
