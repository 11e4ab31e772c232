/** What a user, or the dev panel, does in the app. */
import { expect, type Page } from '@playwright/test';

import type { DevControls } from '../../dev/controls';
import type { DevApi } from '../../dev/devApi';

declare const devControls: { setState(state: Partial<DevControls>): void };

export async function setDevControls(page: Page, controls: Partial<DevControls>) {
  await page.evaluate((state) => devControls.setState(state), controls);
}

export async function openTab(page: Page, name: 'Library' | 'Search' | 'Ask' | 'Settings') {
  await page.getByRole('tab', { name }).click();
}

/** Presses the button whose accessible name is, or for a pattern matches, name. */
export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Finds text on the screen in front; screens under it stay mounted. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).and(page.locator(':not([aria-hidden="true"] *):visible'));
}

/** Delays matching requests until the returned function is called. */
export async function holdRequests(page: Page, urlPattern: string) {
  let releaseRequests: (value?: unknown) => void;
  const released = new Promise((resolve) => (releaseRequests = resolve));
  await page.route(urlPattern, (route) => released.then(() => route.continue()));
  return () => releaseRequests();
}

export async function openItem(page: Page, title: string) {
  await getItemCard(page, title).click();
}

export async function searchFor(page: Page, query: string) {
  await openTab(page, 'Search');
  await page.getByRole('searchbox', { name: 'Search your library' }).fill(query);
}

export async function writeNote(page: Page, body: string) {
  await pressButton(page, 'Add');
  await pressButton(page, 'New note');
  await page.getByLabel('Note', { exact: true }).fill(body);
  await pressButton(page, 'Back');
}

/** Closes the app without warning, and starts it again with these switches. */
export async function relaunchApp(page: Page, controls: Partial<DevControls> = {}) {
  const url = new URL(page.url());
  url.searchParams.set('controls', JSON.stringify({ isPanelHidden: true, ...controls }));
  await page.goto(url.href);
}

export function getItemCard(page: Page, title: string) {
  return page.getByRole('button').filter({ hasText: title }).first();
}

/** Asks for the sign-in mail, and returns its code. */
export async function requestSignInCode(page: Page, devApi: DevApi, email: string) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await pressButton(page, 'Email me a sign-in link');
  await expect(getVisibleText(page, 'Check your email')).toBeVisible();
  const [mail] = await devApi.getMail(email);
  return mail!.code;
}

export async function signInByEmail(page: Page, devApi: DevApi, email: string) {
  const code = await requestSignInCode(page, devApi, email);
  await page.getByLabel('Code').fill(code);
  await pressButton(page, 'Sign in');
}
