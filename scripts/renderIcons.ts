import { colors, gradients } from '@/constants/colors';
import { LOGO_PATHS, LOGO_TRANSFORM } from '@/constants/logo';

import { launchChromium } from './preview/launchChromium';

const ICON_BACKGROUND = `radial-gradient(circle at 62% 36%, #1F3A26, ${gradients.screen[1]} 55%, ${gradients.screen[0]})`;

/** `logoPercent` keeps the mark inside each format's safe zone. */
const ICONS = [
  { name: 'icon', size: 1024, logoPercent: 76, color: colors.primary, background: ICON_BACKGROUND },
  { name: 'adaptive-icon', size: 1024, logoPercent: 52, color: colors.primary },
  { name: 'monochrome-icon', size: 1024, logoPercent: 52, color: colors.text },
  { name: 'splash-icon', size: 1024, logoPercent: 100, color: colors.primary },
  { name: 'notification-icon', size: 96, logoPercent: 100, color: colors.text },
];

function buildIconHtml({
  logoPercent,
  color,
  background = 'none',
}: (typeof ICONS)[number]): string {
  const paths = LOGO_PATHS.map(
    ({ d, strokeWidth, opacity }) =>
      `<path d="${d}" stroke-width="${strokeWidth}" opacity="${opacity}"/>`,
  );
  return `<body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
    <svg viewBox="0 0 100 100" width="${logoPercent}%" fill="none" stroke="${color}" stroke-linecap="round" stroke-linejoin="round">
      <g transform="${LOGO_TRANSFORM}">${paths.join('')}</g>
    </svg>
  </body>`;
}

async function renderIcons(): Promise<void> {
  const browser = await launchChromium();
  for (const icon of ICONS) {
    const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
    await page.setContent(buildIconHtml(icon));
    await page.screenshot({ path: `assets/${icon.name}.png`, omitBackground: !icon.background });
  }
  await browser.close();
}

void renderIcons();
