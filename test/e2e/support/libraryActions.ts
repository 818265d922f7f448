import type { Page } from '@playwright/test'

import { getField, tapButton, tapTab } from './actions'

export async function searchLibraryTab(page: Page, tab: string, query: string) {
  await tapTab(page, 'Library')
  await tapTab(page, tab)
  await getField(page, 'Search').fill(query)
}

export function getListing(page: Page, title: string) {
  return page.getByRole('button', { name: title })
}

export async function openLibraryItem(page: Page, tab: string, title: string) {
  await searchLibraryTab(page, tab, title)
  await getListing(page, title).click()
}

/** Ends on the new item's page. */
export async function writeCeremony(page: Page, title: string, script: string) {
  await tapTab(page, 'Library')
  await tapButton(page, 'Write my own')
  await tapButton(page, /^Ceremony/)
  await getField(page, 'Title').fill(title)
  await getField(page, 'Script').fill(script)
  await tapButton(page, 'Save')
}
