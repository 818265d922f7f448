import { buildBlock, buildEvent, buildMeeting } from '../../../dev/seeding/records'
import { buildRsvpValues } from '../../../dev/seeding/responses'
import exportV1 from '../../../test/fixtures/export-v1.json'
import { buildTestChanges, planTestImport } from '../../../test/support/calendarImports'
import { flushStore } from '../../../test/support/flushStore'
import { buildLibraryItem } from '../../../test/support/libraryItems'
import { PROFILE_ID } from '../../../test/support/migrations'
import { createTestServices } from '../../../test/support/testServices'
import { openLeaderStore, openTestStore } from '../../../test/support/testStore'
import { parseBackup } from '../../domain/backup/parseBackup'
import { listUnrestoredSets, planRestore } from '../../domain/backup/planRestore'
import { buildCreate, buildUpdate } from '../../domain/records/changes'
import { RECORD_TYPES } from '../../domain/records/types'
import { saveOwnItem } from '../library/libraryThunks'
import { backupRestored } from '../planning/backupActions'
import { selectLocalRecordCount, selectRecords } from '../planning/planningSelectors'
import { saveChanges } from '../planning/planningThunks'
import { saveRsvp } from '../responses/rsvpThunks'
import { appearanceChanged, localProfileChanged } from '../settings/settingsSlice'
import type { AppStore } from '../store'
import { syncPack } from '../sync/syncPack'
import { selectPhoneData } from './backupSelectors'
import { exportBackup, exportReadableState, pickBackup } from './backupThunks'

const BACKUP_V1 = parseBackup(Buffer.from(JSON.stringify(exportV1)), PROFILE_ID)

function previewRestore(store: AppStore, backup = BACKUP_V1) {
  return planRestore(backup, backup.phone, selectPhoneData(store.getState()))
}

function restoreAdditions(store: AppStore, backup = BACKUP_V1) {
  store.dispatch(backupRestored(previewRestore(store, backup).additions))
}

function listConflictKinds(store: AppStore) {
  return previewRestore(store).conflicts.map(({ entry }) => entry.kind)
}

function createExportServices() {
  const shareFile = jest.fn()
  const services = createTestServices()
  const getExportedText = (): string => shareFile.mock.lastCall[0].text
  return {
    services: { ...services, share: { ...services.share, shareFile } },
    getExportedText,
    getExportedBackup: () => parseBackup(Buffer.from(getExportedText()), PROFILE_ID),
  }
}

async function openStoreWithEditedMeeting() {
  const store = await openTestStore()
  restoreAdditions(store)
  const [meeting] = selectRecords(store.getState(), 'meeting')
  store.dispatch(saveChanges([buildUpdate('meeting', meeting!, { notes: 'Use the side door.' })]))
  return store
}

describe('restore', () => {
  test.each(RECORD_TYPES)('stores the %s records of a version 1 file', async (recordType) => {
    const services = createTestServices()
    const store = await openTestStore(services)

    restoreAdditions(store)
    await flushStore(store)

    const restartedStore = await openTestStore(services)
    expect(new Set(selectRecords(restartedStore.getState(), recordType))).toEqual(
      new Set<unknown>(BACKUP_V1.phone.records[recordType]),
    )
  })

  test('gives a fresh install the profile and preferences', async () => {
    const store = await openTestStore()

    restoreAdditions(store)

    const { settings } = store.getState()
    expect(settings).toMatchObject({
      ...exportV1.preferences,
      localProfile: exportV1.phone.profile,
    })
  })

  test('finds nothing to do the second time', async () => {
    const store = await openTestStore()

    restoreAdditions(store)

    expect(previewRestore(store)).toEqual({ additions: [], conflicts: [] })
  })

  test("lists the file's sets that were not restored", async () => {
    const store = await openTestStore()

    restoreAdditions(store)

    const { tables } = selectPhoneData(store.getState())
    expect(listUnrestoredSets(BACKUP_V1, tables)).toEqual(BACKUP_V1.packs)
  })

  test('keeps an edited record by default', async () => {
    const store = await openStoreWithEditedMeeting()

    restoreAdditions(store)

    expect(selectRecords(store.getState(), 'meeting')[0]?.notes).toBe('Use the side door.')
  })

  test("replaces an edited record when the file's version is chosen", async () => {
    const store = await openStoreWithEditedMeeting()

    store.dispatch(backupRestored(previewRestore(store).conflicts.map(({ entry }) => entry)))

    expect(selectRecords(store.getState(), 'meeting')).toEqual(BACKUP_V1.phone.records.meeting)
  })

  test('treats changed preferences as a conflict', async () => {
    const store = await openTestStore()

    store.dispatch(appearanceChanged('dark'))

    expect(listConflictKinds(store)).toEqual(['preferences'])
  })

  test('treats a time zone that would shift existing events as a conflict', async () => {
    const store = await openTestStore()

    store.dispatch(localProfileChanged({ timeZone: 'America/New_York' }))
    store.dispatch(saveChanges([buildCreate('event', buildEvent())]))

    expect(listConflictKinds(store)).toEqual(['profile'])
  })

  test("writes to the phone's records, not to the active pack", async () => {
    const { store } = await openLeaderStore()

    restoreAdditions(store)

    expect(selectRecords(store.getState(), 'meeting')).toEqual([])
    expect(selectLocalRecordCount(store.getState())).toBe(
      Object.values(BACKUP_V1.phone.records).flat().length,
    )
  })

  test('rejects a file over the size limit', async () => {
    const store = await openTestStore(
      createTestServices({ filePicker: { pickFile: async () => ({ status: 'tooLarge' }) } }),
    )

    await expect(store.dispatch(pickBackup())).rejects.toMatchObject({ code: 'tooLarge' })
  })
})

describe('export', () => {
  test("reproduces the phone's data on a fresh install", async () => {
    const { getExportedBackup, services } = createExportServices()
    const store = await openTestStore(services)
    restoreAdditions(store)
    store.dispatch(saveOwnItem(buildLibraryItem()))
    const freshStore = await openTestStore()

    await store.dispatch(exportBackup([]))
    restoreAdditions(freshStore, getExportedBackup())

    expect(selectPhoneData(freshStore.getState())).toEqual(selectPhoneData(store.getState()))
  })

  test("includes a chosen pack's unsent records", async () => {
    const { getExportedBackup, services } = createExportServices()
    const { packId, store } = await openLeaderStore(services)
    await store.dispatch(syncPack(packId))
    const meeting = buildMeeting()

    store.dispatch(saveChanges([buildCreate('meeting', meeting)]))
    await store.dispatch(exportBackup([packId]))

    expect(getExportedBackup().packs[0]?.records.meeting).toEqual([meeting])
  })

  test('contains neither the session token nor the invite code', async () => {
    const { getExportedText, services } = createExportServices()
    const { packId, store } = await openLeaderStore(services)
    await store.dispatch(syncPack(packId))

    await store.dispatch(exportBackup([packId]))

    expect(getExportedText()).not.toContain(await services.tokenStorage.readToken())
    expect(getExportedText()).not.toContain(store.getState().packs.memberships[0]!.invite!.code)
  })

  test("contains no answer to an event's question", async () => {
    const { getExportedText, services } = createExportServices()
    const { packId, store } = await openLeaderStore(services)
    const event = buildEvent({ question: 'Which meal?' })
    store.dispatch(saveChanges([buildCreate('event', event)]))
    await store.dispatch(syncPack(packId))
    store.dispatch(saveRsvp(event.id, buildRsvpValues({ questionAnswer: 'Vegetarian' })))

    await store.dispatch(exportBackup([packId]))

    expect(getExportedText()).toContain('Which meal?')
    expect(getExportedText()).not.toContain('Vegetarian')
  })

  test('writes the records of a calendar import in a form that restores', async () => {
    const { getExportedBackup, services } = createExportServices()
    const store = await openTestStore(services)
    const plan = await planTestImport({}, [
      'BEGIN:VEVENT\r\nUID:derby\r\nSUMMARY:Derby\r\nDTSTART;VALUE=DATE:20270306\r\nEND:VEVENT',
    ])
    store.dispatch(saveChanges(buildTestChanges({}, plan)))

    await store.dispatch(exportBackup([]))

    expect(getExportedBackup().phone.records.event).toMatchObject([{ sourceUid: 'derby' }])
  })

  test('recovers the readable records when one stored table is corrupt', async () => {
    const { getExportedBackup, services } = createExportServices()
    const store = await openTestStore(services)
    const event = buildEvent()
    store.dispatch(
      saveChanges([buildCreate('event', event), buildCreate('meeting', buildMeeting())]),
    )
    await flushStore(store)
    await services.storage.setMany({ 'state/planning/localTables/meeting': '{"truncated":' })

    await exportReadableState(services)

    expect(getExportedBackup().phone.records).toMatchObject({ event: [event], meeting: [] })
  })

  test('omits a record whose parent was deleted', async () => {
    const { getExportedBackup, services } = createExportServices()
    const store = await openTestStore(services)
    store.dispatch(saveChanges([buildCreate('block', buildBlock())]))

    await store.dispatch(exportBackup([]))

    expect(getExportedBackup().phone.records.block).toEqual([])
  })
})
