import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';

export async function chooseFile(page: Page, name: string, content: string | Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose a (file|backup)/ }).click();
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}

export async function downloadFile(page: Page, buttonName: string) {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  const download = await downloadEvent;
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}
