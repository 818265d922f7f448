import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios'

import type { ApiConnection } from '../../../dev/fakeApi/createFakeApi'
import type { TestApi, TestMember } from '../../../dev/seeding/TestApi'
import { createMemoryStorage } from '../../../dev/standIns/memoryStorage'
import type { Change } from '../../../src/domain/records/changes'
import type { Resolution } from '../../../src/domain/sync/resolution'
import type { RecordType } from '../../../src/generated/api'
import { membershipsReceived } from '../../../src/redux/packs/packsSlice'
import { selectRecords } from '../../../src/redux/planning/planningSelectors'
import { undoExpired } from '../../../src/redux/planning/planningSlice'
import { saveChanges } from '../../../src/redux/planning/planningThunks'
import { signedIn } from '../../../src/redux/session/sessionSlice'
import { type OpenStore, openStore } from '../../../src/redux/store'
import { resolveFailures } from '../../../src/redux/sync/resolveFailures'
import { syncPack } from '../../../src/redux/sync/syncPack'
import { flushStore } from '../flushStore'
import { rejectWithStatus } from '../interceptRequests'
import { createTestServices } from '../testServices'

/** A number is the status with which a push fails. */
export type Fault = 'lostPull' | 'lostRequest' | 'lostResponse' | 'none' | number
type Network = { fault: Fault; onRequest?: () => void }

const OFFLINE: Network = { fault: 'lostRequest' }
const SYNC_URL_PATTERN = /\/(changes|packs)$/

/** The app's store on the fake or real API. It is online only in syncChanges, so runs repeat. */
export class SyncDevice {
  readonly member: TestMember
  private readonly connection: ApiConnection
  private network = OFFLINE
  private opened?: OpenStore
  private storage = createMemoryStorage()

  private constructor(connection: ApiConnection, member: TestMember) {
    this.connection = connection
    this.member = member
  }

  static async openDevice(api: TestApi, member: TestMember) {
    const device = new SyncDevice(api.connection, member)
    await device.restartApp()
    device.store.dispatch(signedIn(member.user))
    device.store.dispatch(membershipsReceived([member.membership]))
    await device.syncChanges()
    await flushStore(device.store)
    return device
  }

  get store() {
    return this.opened!.store
  }

  get failures() {
    return this.store.getState().planning.failures
  }

  listRecords<Type extends RecordType>(recordType: Type) {
    return selectRecords(this.store.getState(), recordType)
  }

  saveChanges(...changes: Change[]) {
    this.store.dispatch(saveChanges(changes))
  }

  resolveFailures(resolution: Resolution, failures = this.failures) {
    this.store.dispatch(resolveFailures(failures, resolution))
    this.store.dispatch(undoExpired())
  }

  /** `onFirstRequest` runs while the first request is in flight. */
  async syncChanges(fault: Fault = 'none', onFirstRequest?: () => void) {
    this.network = { fault, onRequest: onFirstRequest }
    await this.store.dispatch(syncPack(this.member.packId))
    this.network = OFFLINE
  }

  /** The new store reads a copy of the storage, so the old one's pending writes are lost. */
  async restartApp() {
    this.closeApp()
    this.storage = createMemoryStorage(new Map(this.storage.values))
    const services = createTestServices({
      apiBaseUrl: this.connection.apiBaseUrl,
      httpAdapter: (config) => this.sendRequest(config),
      openSocket: () => ({ close() {}, send() {} }),
      storage: this.storage,
    })
    await services.tokenStorage.writeToken(this.member.token)
    this.opened = await openStore(services)
  }

  closeApp() {
    this.opened?.closeStore()
  }

  private async sendRequest(config: InternalAxiosRequestConfig) {
    const { fault, onRequest } = SYNC_URL_PATTERN.test(config.url!) ? this.network : OFFLINE
    const networkError = new AxiosError(`Injected fault ${fault}.`, AxiosError.ERR_NETWORK, config)
    if (fault === 'lostRequest' || (fault === 'lostPull' && config.method === 'get')) {
      throw networkError
    }
    this.network = { fault }
    onRequest?.()
    if (typeof fault === 'number' && config.method === 'post') {
      return rejectWithStatus(config, fault)
    }
    const response = await axios.getAdapter(this.connection.httpAdapter ?? 'http')(config)
    if (fault === 'lostResponse') {
      throw networkError
    }
    return response
  }
}
