import type {Locator, Page} from 'playwright-core';

/** The last match is the one in the sheet or the screen on top. */
export function press(
  within: Page | Locator,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
) {
  return within.getByRole(role, {name, exact: true}).last().click();
}

export function sees(within: Page | Locator, text: string) {
  return within.getByText(text).filter({visible: true}).first().waitFor();
}
