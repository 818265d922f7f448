import { fetchCalendarFeed } from '../../api/calendarFeed'
import { buildImportChanges } from '../../domain/calendarImport/buildImportChanges'
import { getUrlHost } from '../../domain/calendarImport/calendarUrl'
import { getImportWindow } from '../../domain/calendarImport/importWindow'
import { planImport } from '../../domain/calendarImport/planImport'
import type { ImportChoices, ImportPlan, LoadedCalendar } from '../../domain/calendarImport/types'
import type { Tables } from '../../domain/records/tables'
import type { DownloadOptions } from '../../global/services/Services'
import { i18n } from '../../global/translations/i18n'
import { createCheckpoint } from '../createCheckpoint'
import { selectPackProfile, selectTimeZone } from '../packs/packSelectors'
import { selectTables } from '../planning/planningSelectors'
import { saveChanges } from '../planning/planningThunks'
import { selectEventIdsWithResponses } from '../responses/responseSelectors'
import { responsesResource } from '../responses/responsesSlice'
import type { AppThunk, RootState } from '../types'

export type CalendarInput = { url: string } | { name: string; bytes: Uint8Array }

export type ImportPreview = {
  calendar: LoadedCalendar
  /** Undefined unless a leader was asked. Null means a new source. */
  chosenSourceId?: string | null
  plan: ImportPlan
  /** The pack or local profile, and its records, that `plan` was made for. */
  scopeId: string
  tables: Tables
}

/** Reads a link or a file and compares it with the stored events. Rejects with CalendarError. */
export function previewImport(
  input: CalendarInput,
  options: Partial<DownloadOptions> = {},
): AppThunk<Promise<ImportPreview>> {
  return async (_dispatch, getState, { services }) => {
    const { bytes, name, url } =
      'url' in input
        ? {
            bytes: await fetchCalendarFeed(services.calendarDownload, input.url, options),
            name: getUrlHost(input.url),
            url: input.url,
          }
        : { bytes: input.bytes, name: input.name.replace(/\.\w+$/, '').trim(), url: '' }
    // Loaded on first use, to keep ical.js out of the app's start-up.
    const { readCalendar } = await import('../../domain/calendar/parseCalendar')
    const window = getImportWindow(Date.now(), selectTimeZone(getState()))
    const parsed = await readCalendar(bytes, {
      ...window,
      onCheckpoint: createCheckpoint(options.signal),
    })
    const calendarName = parsed.name || name || i18n.t('calendarImport.defaultName')
    const calendar = { ...parsed, name: calendarName, url, window }
    return buildPreview(getState(), { calendar }, options.signal)
  }
}

/** Previews the same calendar as a version of the chosen source, or as a new source for null. */
export function chooseImportSource(
  { calendar }: ImportPreview,
  chosenSourceId: string | null,
): AppThunk<Promise<ImportPreview>> {
  return (_dispatch, getState) => buildPreview(getState(), { calendar, chosenSourceId })
}

export function applyImport(
  shownPreview: ImportPreview,
  choices: ImportChoices,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // A stale copy of the RSVPs would have an answered event deleted instead of canceled.
    await dispatch(responsesResource.refresh(shownPreview.scopeId))
    let preview = shownPreview
    // Another leader's edits or import may have arrived since the preview was made.
    while (preview.tables !== selectTables(getState())) {
      preview = await buildPreview(getState(), preview)
    }
    if (selectPackProfile(getState()).id !== shownPreview.scopeId) {
      throw new Error('The active pack changed after the import was previewed.')
    }
    const changes = buildImportChanges(preview.tables, preview.plan, choices, {
      cancelReason: i18n.t('calendarImport.cancelReason'),
      eventIdsWithResponses: selectEventIdsWithResponses(getState()),
      now: new Date().toISOString(),
    })
    dispatch(saveChanges(changes))
  }
}

async function buildPreview(
  state: RootState,
  { calendar, chosenSourceId }: Pick<ImportPreview, 'calendar' | 'chosenSourceId'>,
  signal?: AbortSignal,
): Promise<ImportPreview> {
  const scopeId = selectPackProfile(state).id
  const tables = selectTables(state)
  const plan = await planImport(tables, calendar, {
    chosenSourceId,
    defaultTitle: i18n.t('calendarImport.defaultTitle'),
    now: new Date().toISOString(),
    onCheckpoint: createCheckpoint(signal),
    scopeId,
  })
  return { calendar, chosenSourceId, plan, scopeId, tables }
}
