// Renders the app's icons from assets/icon.svg. Run it after changing the drawing.
const { readFileSync } = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { launchOptions } = require('../../test/browser/support/chromium');

const ASSETS = path.join(__dirname, '../../assets');
const SIZE = 1024;

// An Android launcher may cut away all but a central circle, 66/108 of the picture across.
const MARK_ALONE = '#ground { display: none } #mark { scale: 0.64 }';

/** Each picture is the one drawing under a different style sheet. */
const PICTURES = {
  // The App Store refuses an icon that has an alpha channel.
  'icon.png': { opaque: true, style: '' },
  'adaptive-icon.png': { style: MARK_ALONE },
  'monochrome-icon.png': { style: `${MARK_ALONE} #mark { fill: black }` },
  // A disc shows on both canvases, and fits the circle to which Android crops a splash icon.
  'splash-icon.png': { style: '#ground { rx: 50% } #mark { scale: 0.86 }' },
};

async function renderIcons() {
  const drawing = readFileSync(path.join(ASSETS, 'icon.svg'), 'utf8');
  const browser = await chromium.launch(launchOptions());
  try {
    const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
    for (const [name, { opaque, style }] of Object.entries(PICTURES)) {
      const layout = 'body { margin: 0 } svg { display: block } #mark { transform-origin: center }';
      await page.setContent(`<style>${layout} ${style}</style>${drawing}`);
      await page.screenshot({ path: path.join(ASSETS, name), omitBackground: !opaque });
    }
  } finally {
    await browser.close();
  }
}

renderIcons();
