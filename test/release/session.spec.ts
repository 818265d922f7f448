import { i18n } from '../../src/global/translations/i18n'
import { signOut } from '../../src/redux/account/sessionThunks'
import { selectHasSession } from '../../src/redux/session/sessionSlice'
import { createPackFixture } from '../screens/createPackFixture'
import { launchMemberApp, prepareInstallation } from './launchMemberApp'
import { launchApp } from './support/AppDriver'
import { PLATFORMS, readReleaseBundle } from './support/ReleaseBundle'

describe.each(PLATFORMS)('%s', (platform) => {
  const bundle = readReleaseBundle(platform)

  async function launchLeaderApp(options?) {
    return launchMemberApp(bundle, await createPackFixture(), 'leader', options)
  }

  async function launchWithKeychainError(code) {
    const installation = await prepareInstallation(bundle, await createPackFixture(), 'leader')
    installation.storage.keychainError = Object.assign(new Error('The read failed.'), { code })
    return launchApp(bundle, installation)
  }

  test("shows Apple's own button only on iOS", async () => {
    const app = await launchApp(bundle)

    await app.pressControl(i18n.t('account.signIn'))

    const hasButton = app.viewTree
      .listViews()
      .some(({ name }) => name.startsWith('RNAppleAuthButton'))
    expect(hasButton).toBe(platform === 'ios')
  })

  test("an empty client id shows an error, and does not reach Google's SDK", async () => {
    const app = await launchApp(bundle)

    await app.signInWithGoogle({ googleIosClientId: '', googleWebClientId: '' })

    expect(app.viewTree.getText()).toContain(i18n.t('errors.provider_not_configured'))
    expect(app.nativeModules.listCalls('RNGoogleSignin.signIn')).toEqual([])
  })

  test("signs out of Google's SDK after a sign-in", async () => {
    const app = await launchLeaderApp()

    expect(app.googleSdk.isSignedIn).toBe(false)
  })

  test("signs in although Google's SDK fails to clear its token cache", async () => {
    const { api, leader } = await createPackFixture()
    const app = await launchApp(bundle, { connection: api.connection, googleLogin: leader.login })
    app.googleSdk.cacheError = new Error('GoogleAuthUtil.clearToken failed.')

    await app.signInWithGoogle()

    expect(selectHasSession(app.store.getState())).toBe(true)
  })

  test('stores the token in the keychain, for this device only', async () => {
    const app = await launchLeaderApp()

    const [[options]] = app.nativeModules.listCalls(
      'RNKeychainManager.setGenericPasswordForOptions',
    )
    expect(options).toMatchObject({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      service: 'com.denlight.app.session',
    })
  })

  test('deletes the token on sign-out', async () => {
    const app = await launchLeaderApp()

    app.store.dispatch(signOut())
    await app.settleApp()

    expect(app.storage.keychainPasswords.has('com.denlight.app.session')).toBe(false)
  })

  test('connects after a temporary keychain error has passed', async () => {
    const app = await launchWithKeychainError('E_STORAGE_ACCESS_ERROR')

    app.storage.keychainError = undefined
    await jest.advanceTimersByTimeAsync(60_000)

    expect(app.store.getState().status.isSocketConnected).toBe(true)
  })

  test('expires the session when the keychain has invalidated its key', async () => {
    const app = await launchWithKeychainError('E_AUTH_INVALIDATED')

    await jest.advanceTimersByTimeAsync(60_000)

    expect(selectHasSession(app.store.getState())).toBe(false)
  })

  test('closes a socket that opens after the app has left the foreground', async () => {
    const app = await launchLeaderApp({
      getTransferMs: (url) => (url.endsWith('/socket') ? 5000 : 0),
    })
    await app.setAppState('background')

    await jest.advanceTimersByTimeAsync(5000)

    expect(app.nativeModules.listCalls('WebSocketModule.connect')).not.toEqual([])
    expect(app.openSockets.size).toBe(0)
  })

  test('finishes a first sync that takes a minute', async () => {
    const app = await launchLeaderApp({
      getTransferMs: (url) => (url.includes('/changes') ? 60_000 : 0),
    })
    await app.openScreen('Scouts')

    await jest.advanceTimersByTimeAsync(60_000)

    expect(app.viewTree.getText()).toContain('Ava R')
  })
})
