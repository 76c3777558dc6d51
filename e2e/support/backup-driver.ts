import type { Download, FileChooser } from '@playwright/test'

import type { AppDriver } from './app-driver'

export async function openBackupScreen(app: AppDriver): Promise<void> {
  await app.openTab('Settings')
  await app.tapButton(/^Backup/)
}

/** The preview downloads the file that a phone passes to the share sheet. */
export async function exportFile(
  app: AppDriver,
  buttonName: string
): Promise<Download> {
  const download = app.page.waitForEvent('download')
  await app.tapButton(buttonName)
  return download
}

export async function pickBackupFile(
  app: AppDriver,
  file: Parameters<FileChooser['setFiles']>[0]
): Promise<void> {
  const fileChooser = app.page.waitForEvent('filechooser')
  await app.tapButton('Restore from a backup')
  await (await fileChooser).setFiles(file)
}
