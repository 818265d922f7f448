import { flushStore } from '../../../test/support/flushStore'
import { rejectWithTimeout } from '../../../test/support/interceptRequests'
import { openColeaderStore } from '../../../test/support/openColeaderStore'
import { createTestServices } from '../../../test/support/testServices'
import { openTestStore } from '../../../test/support/testStore'
import { getProfile, updateLanguage } from '../../api/accounts'
import { setAppLanguage } from '../../global/translations/i18n'
import { languagePreferenceChanged } from '../settings/settingsSlice'
import { refreshAllResources } from './sessionListeners'

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] })

afterEach(() => setAppLanguage('en'))

test("a sign-in sends the phone's language", async () => {
  const { coleader } = await openColeaderStore({
    locale: { ...createTestServices().locale, getLanguage: () => 'es' },
  })

  expect((await getProfile(coleader.http)).language).toBe('es')
})

test('a change of language is sent', async () => {
  const { coleader, store } = await openColeaderStore()

  store.dispatch(languagePreferenceChanged('es'))
  await jest.advanceTimersByTimeAsync(0)

  expect((await getProfile(coleader.http)).language).toBe('es')
})

test('a change made offline is sent after a restart', async () => {
  const { api, coleader, interceptor, services, store } = await openColeaderStore()
  interceptor.handleRequest = rejectWithTimeout
  store.dispatch(languagePreferenceChanged('es'))
  await jest.advanceTimersByTimeAsync(0)
  await flushStore(store)

  await openTestStore({ ...services, ...api.connection })
  await jest.advanceTimersByTimeAsync(5000)

  expect((await getProfile(coleader.http)).language).toBe('es')
})

test('a change back during the request is also sent', async () => {
  const { coleader, interceptor, store } = await openColeaderStore()
  interceptor.handleRequest = (config) => {
    store.dispatch(languagePreferenceChanged('en'))
    return interceptor.forwardRequest(config)
  }

  store.dispatch(languagePreferenceChanged('es'))
  await jest.advanceTimersByTimeAsync(0)

  expect((await getProfile(coleader.http)).language).toBe('en')
})

test("a refresh does not overwrite another phone's later choice", async () => {
  const { coleader, store } = await openColeaderStore()
  store.dispatch(languagePreferenceChanged('es'))
  await jest.advanceTimersByTimeAsync(0)
  await updateLanguage(coleader.http, 'en')

  await store.dispatch(refreshAllResources())

  expect((await getProfile(coleader.http)).language).toBe('en')
})
