import AxeBuilder from '@axe-core/playwright';
import { expect, type CDPSession, type Page } from '@playwright/test';

const PHONE = { width: 390, height: 844 };
const OTHER_VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 820, height: 1180 },
  { width: 1180, height: 820 },
];

/** The status bar and home indicator of the device with each viewport width. */
const SAFE_AREA_INSETS: Record<number, { top: number; bottom: number } | undefined> = {
  320: { top: 20, bottom: 0 },
  390: { top: 47, bottom: 34 },
  820: { top: 24, bottom: 20 },
  1180: { top: 24, bottom: 20 },
};

// An override lasts only while its session is attached.
const cdpSessions = new WeakMap<Page, CDPSession>();

async function emulateSafeArea(page: Page) {
  const insets = SAFE_AREA_INSETS[page.viewportSize()!.width];
  if (!insets) return;
  const session = cdpSessions.get(page) ?? (await page.context().newCDPSession(page));
  cdpSessions.set(page, session);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  // react-native-safe-area-context reads the insets at the end of a CSS transition.
  await page.evaluate(async () => {
    const transitions = document.getAnimations().filter((entry) => entry instanceof CSSTransition);
    await Promise.allSettled(transitions.map(({ finished }) => finished));
  });
}

async function waitForPaint(page: Page) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    for (let frameCount = 0; frameCount < 4; frameCount++) {
      await new Promise(requestAnimationFrame);
    }
  });
}

async function expectNoSeriousViolation(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page })
    // Screens under the one in front stay mounted. A phone has no Tab key to reach them with.
    .exclude('[aria-hidden="true"]')
    .setLegacyMode()
    .analyze();
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  expect.soft(descriptions, `accessibility violations in ${name}`).toEqual([]);
}

/** Writes screenshots/SCREEN-STATE-THEME-WIDTH.png in both themes, and scans their accessibility. */
export async function captureState(page: Page, screen: string, state: string) {
  await page.mouse.move(0, 0);
  await emulateSafeArea(page);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForPaint(page);
    const name = `${screen}-${state}-${colorScheme}-${page.viewportSize()!.width}`;
    await page.screenshot({ path: `screenshots/${name}.png` });
    if (!process.env.GALLERY_SKIP_SCAN) await expectNoSeriousViolation(page, name);
  }
}

/** Captures a main screen on the phone, a small phone and a tablet in both orientations. */
export async function captureAllSizes(page: Page, screen: string, state: string) {
  for (const viewport of [...OTHER_VIEWPORTS, PHONE]) {
    await page.setViewportSize(viewport);
    await waitForPaint(page);
    await captureState(page, screen, state);
  }
}
