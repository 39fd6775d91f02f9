import type { Page } from '@playwright/test';

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

/** Presses the header's back button. */
export async function goBack(page: Page) {
  await getButton(page, 'Back').click();
}

/** In the world editor, opens the release's series and picks the release. */
export async function chooseRelease(page: Page, release: string) {
  const series = /^(1\.)?\d+/.exec(release)?.[0];
  await page.getByRole('radio', { name: `${series}.x` }).click();
  await page.getByRole('radio', { name: release, exact: true }).click();
}

/** In the New world sheet, expands the appearance pickers and picks the theme. */
export async function chooseTheme(page: Page, theme: string) {
  await page.getByRole('button', { name: 'Theme and icon' }).click();
  await page.getByRole('radio', { name: theme, exact: true }).click();
}

/** Loads the app, creates the sample village and stays on its World Home. */
export async function openSampleVillage(page: Page) {
  await page.goto('/');
  await getButton(page, 'Explore a sample village').click();
  await page.getByRole('heading', { name: 'Spruce Hollow', level: 1 }).waitFor();
}

/** Loads the app, creates a world and stays on its World Home. Returns the world's id. */
export async function createWorld(
  page: Page,
  name = 'Survival',
  {
    packs = [],
    gameVersion,
    theme,
  }: { packs?: string[]; gameVersion?: string; theme?: string } = {},
) {
  await page.goto('/');
  await getButton(page, 'New world').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  for (const pack of packs) await page.getByRole('checkbox', { name: pack }).click();
  if (gameVersion) await chooseRelease(page, gameVersion);
  if (theme) await chooseTheme(page, theme);
  await getButton(page, 'Save').click();
  await page.getByRole('heading', { name, level: 1 }).waitFor();
  return waitForIdInUrl(page, 'worlds');
}

/** From World Home, creates a list and stays on its List Detail. Returns the list's id. */
export async function createList(
  page: Page,
  name = 'Town hall',
  kind: 'Materials' | 'Tasks' | 'Project' = 'Materials',
) {
  await getButton(page, 'New list').click();
  await page.getByRole('radio', { name: kind }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await getButton(page, 'Create list').click();
  await page.getByRole('heading', { name, level: 1 }).waitFor();
  return waitForIdInUrl(page, 'lists');
}

/** On World Home, opens a list card's menu and presses `action`. */
export async function chooseCardAction(page: Page, listName: string, action: string) {
  await getButton(page, `Options for ${listName}`).click();
  await getButton(page, action).click();
}

async function waitForIdInUrl(page: Page, collection: 'worlds' | 'lists') {
  await page.waitForURL(new RegExp(`/${collection}/[0-9a-f-]+$`));
  return page.url().slice(page.url().lastIndexOf('/') + 1);
}
