import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios'

import type { TestMember } from '../../../dev/seeding/TestApi'
import { createMemoryStorage } from '../../../dev/standIns/memoryStorage'
import { membershipsReceived } from '../../../src/redux/packs/packsSlice'
import { signedIn } from '../../../src/redux/session/sessionSlice'
import { type OpenStore, openStore } from '../../../src/redux/store'
import { syncPack } from '../../../src/redux/sync/syncPack'
import { flushStore } from '../../support/flushStore'
import { createTestServices } from '../../support/testServices'

export const FAULTS = ['none', 'lostRequest', 'lostResponse', 'lostPull'] as const
export type Fault = (typeof FAULTS)[number]
type Connection = { fault: Fault; onRequest?: () => void }

const OFFLINE: Connection = { fault: 'lostRequest' }

/** The app's store on the real server. It is online only in syncChanges, so that runs repeat. */
export class SyncDevice {
  private readonly member: TestMember
  private connection = OFFLINE
  private opened?: OpenStore
  private storage = createMemoryStorage()

  private constructor(member: TestMember) {
    this.member = member
  }

  static async openDevice(member: TestMember) {
    const device = new SyncDevice(member)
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

  /** `onFirstRequest` runs while the first request is in flight. */
  async syncChanges(fault: Fault = 'none', onFirstRequest?: () => void) {
    this.connection = { fault, onRequest: onFirstRequest }
    await this.store.dispatch(syncPack(this.member.packId))
    this.connection = OFFLINE
  }

  /** The new store reads a copy of the storage, so the old one's pending writes are lost. */
  async restartApp() {
    this.closeApp()
    this.storage = createMemoryStorage(new Map(this.storage.values))
    const services = createTestServices({
      apiBaseUrl: process.env.API_URL,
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
    const { fault, onRequest } = config.url!.endsWith('/changes') ? this.connection : OFFLINE
    const networkError = new AxiosError(`Injected fault ${fault}.`, AxiosError.ERR_NETWORK, config)
    if (fault === 'lostRequest' || (fault === 'lostPull' && config.method === 'get')) {
      throw networkError
    }
    this.connection = { fault }
    onRequest?.()
    const response = await axios.getAdapter('http')(config)
    if (fault === 'lostResponse') {
      throw networkError
    }
    return response
  }
}
