import { createFakeApi } from '../../../dev/fakeApi/createFakeApi'
import { FakeBackend } from '../../../dev/fakeApi/FakeBackend'
import { pushRecords, TestApi, type TestMember } from '../../../dev/seeding/TestApi'
import type { Change } from '../../../src/domain/records/changes'
import { SyncDevice } from './SyncDevice'

const openDevices: SyncDevice[] = []

afterEach(() => openDevices.splice(0).forEach((device) => device.closeApp()))

/** Creates a pack with `changes` on the fake API. The devices are closed after the Jest test. */
export async function openSyncedPack(changes: Change[]) {
  const backend = new FakeBackend()
  const api = new TestApi(createFakeApi(backend))
  const leader = await api.createLeader()
  await pushRecords(leader, changes)

  async function openDevice(member: TestMember) {
    const device = await SyncDevice.openDevice(api, member)
    openDevices.push(device)
    return device
  }

  return {
    api,
    backend,
    leader,
    openDevice,
    device: await openDevice(await api.createColeader(leader)),
  }
}
