import type { Page } from '@playwright/test'

import { getButton, getField, pickDateTime, tapButton, tapTab } from './actions'

export async function createBlankMeeting(page: Page, minutesByTitle: Record<string, number> = {}) {
  await tapTab(page, 'Meetings')
  await tapButton(page, 'Blank')
  await getField(page, 'Title').fill('Pack Night')
  await pickDateTime(page, 'Start time', '18:30')
  await tapButton(page, 'Create meeting')
  for (const [title, minutes] of Object.entries(minutesByTitle)) {
    await addBlock(page, title, minutes)
  }
}

export async function addBlock(page: Page, title: string, minutes: number) {
  await tapButton(page, 'Add a block')
  await getField(page, 'Title').fill(title)
  await getField(page, 'Minutes').fill(String(minutes))
  await tapButton(page, 'Add block')
}

/** Three taps from an empty Home to the editor. */
export async function createMeetingFromTemplate(page: Page) {
  await tapButton(page, 'Plan a meeting')
  await tapButton(page, /^Pack Night/)
  await tapButton(page, 'Create meeting')
}

/** Starts a recorded run. Whether the app first offers practice depends on the time of day. */
export async function startLive(page: Page) {
  const startButton = getButton(page, /^Start the meeting now/)
  await tapButton(page, 'Start live')
  await startButton.or(page.getByRole('timer')).waitFor()
  if (await startButton.isVisible()) {
    await startButton.click()
  }
  await page.getByRole('timer').waitFor()
}
