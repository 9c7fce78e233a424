import path from 'node:path';
import { chromium } from '@playwright/test';
import { WREN_PATHS, WREN_VIEW_BOX } from '../src/components/Brand/wrenDrawing';
import { DARK_COLOURS, LIGHT_COLOURS } from '../src/constants/colours';
import { findChromium } from '../test/support/chromium';

interface IconVariant {
  name: string;
  pixelSize: number;
  /** The diameter of the drawing as a fraction of `pixelSize`. */
  scale: number;
  ink: string;
  background?: string;
}

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../assets/icons');
const BLACK = LIGHT_COLOURS.primary;
const WHITE = DARK_COLOURS.primary;
// An adaptive icon is 108 dp wide, and only its central 66 dp are safe from every launcher's mask.
const ADAPTIVE_SCALE = 56 / 108;

const VARIANTS: IconVariant[] = [
  { name: 'ios-light', pixelSize: 1024, scale: 0.78, ink: BLACK, background: WHITE },
  // iOS draws its own background behind the dark icon, and colours the tinted one by luminance.
  { name: 'ios-dark', pixelSize: 1024, scale: 0.78, ink: WHITE },
  { name: 'ios-tinted', pixelSize: 1024, scale: 0.78, ink: WHITE, background: BLACK },
  { name: 'android-foreground', pixelSize: 1024, scale: ADAPTIVE_SCALE, ink: BLACK },
  // Android uses only the alpha channel of the monochrome and the notification icon.
  { name: 'android-monochrome', pixelSize: 1024, scale: ADAPTIVE_SCALE, ink: WHITE },
  { name: 'notification', pixelSize: 96, scale: 1, ink: WHITE },
  { name: 'splash-light', pixelSize: 1024, scale: 1, ink: BLACK },
  { name: 'splash-dark', pixelSize: 1024, scale: 1, ink: WHITE },
  { name: 'favicon', pixelSize: 96, scale: 1, ink: BLACK, background: WHITE },
];

function buildPage({ scale, ink, background = 'transparent' }: IconVariant): string {
  const paths = Object.values(WREN_PATHS).map((pathData) => `<path d="${pathData}"/>`);
  return `<body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
    <svg viewBox="${WREN_VIEW_BOX}" fill="${ink}" style="width: ${scale * 100}vw">${paths.join('')}</svg>
  </body>`;
}

async function renderIcons() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const variant of VARIANTS) {
      await page.setViewportSize({ width: variant.pixelSize, height: variant.pixelSize });
      await page.setContent(buildPage(variant));
      const outputPath = path.join(OUTPUT_DIRECTORY, `${variant.name}.png`);
      await page.screenshot({ path: outputPath, omitBackground: true });
      console.log(path.relative(process.cwd(), outputPath));
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
