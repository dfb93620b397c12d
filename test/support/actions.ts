import { expect } from '@playwright/test';

export const WIDE_SCREEN = { viewport: { width: 1280, height: 900 } };

// `scope` is a page or a locator. Inactive screens stay in the DOM, so these helpers match only the active one.

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });
export const getGroup = (scope, name) => scope.getByRole('group', { name, exact: true });
export const getField = (scope, name) => scope.getByRole('textbox', { name, exact: true });
export const getDialog = (page) => page.getByRole('dialog');
export const getText = (scope, text) =>
  scope.getByText(text).and(scope.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });

export const pressButton = (scope, name) => getButton(scope, name).click();
export const selectTab = (page, name) => page.getByRole('tab', { name }).click();
export const selectRadio = (scope, name) => scope.getByRole('radio', { name, exact: true }).click();
export const toggleCheckbox = (scope, name) => scope.getByRole('checkbox', { name, exact: true }).click();
export const fillField = (scope, name, value) => getField(scope, name).fill(value);

export const expectText = (scope, text) => expect(getText(scope, text).first()).toBeVisible();
export const expectNoText = (scope, text) => expect(getText(scope, text)).toHaveCount(0);

/** Presses a button that opens a confirmation dialog, then confirms it. */
export async function pressAndConfirm(page, name, confirmName = name) {
  await pressButton(page, name);
  await pressButton(getDialog(page), confirmName);
}

export async function signIn(page, email, password) {
  await fillField(page, 'E-mail address', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
}

/** Runs the page's timers one second at a time, so that React renders between them, until `text` appears. */
export async function advanceTimersUntil(page, text) {
  await expect(async () => {
    await page.clock.runFor(1000);
    expect(await getText(page, text).count()).toBeGreaterThan(0);
  }).toPass({ intervals: [0], timeout: 60_000 });
}

/** Makes API requests fail while the app's own files still load, as on a phone without a network. */
export function blockApi(page) {
  return page.route(
    (url) => !url.pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
}
