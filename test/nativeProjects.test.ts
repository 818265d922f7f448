import { spawnSync } from 'node:child_process'
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'

import { LANGUAGES } from '../src/domain/languages/languages'
import { FONTS } from '../src/global/theme/typography'

const XCODE_PROJECT = readFileSync('ios/Denlight.xcodeproj/project.pbxproj', 'utf8')
const FONT_FILES = Object.values(FONTS).map((fontName) => `${fontName}.ttf`)
const SOUND_FILES = readdirSync('src/assets/sounds')

test.each([...FONT_FILES, ...SOUND_FILES, 'InfoPlist.xcstrings'])(
  'the iOS bundle includes %s',
  (fileName) => {
    expect(XCODE_PROJECT).toContain(`/* ${fileName} in Resources */,`)
  },
)

test.each(FONT_FILES)('Info.plist registers %s', (fileName) => {
  expect(readFileSync('ios/Denlight/Info.plist', 'utf8')).toContain(`<string>${fileName}</string>`)
})

test.each(SOUND_FILES)('res/raw contains a current copy of %s', (fileName) => {
  const copy = readFileSync(`android/app/src/main/res/raw/${fileName}`)

  expect(copy.equals(readFileSync(`src/assets/sounds/${fileName}`))).toBe(true)
})

describe.each(LANGUAGES)('the language "%s"', (language) => {
  const infoPlist = readFileSync('ios/Denlight/Info.plist', 'utf8')

  test('is declared on Android', () => {
    const config = readFileSync('android/app/src/main/res/xml/locales_config.xml', 'utf8')

    expect(config).toContain(`android:name="${language}"`)
  })

  test('is declared on iOS', () => {
    expect(infoPlist.match(/CFBundleLocalizations.*?<\/array>/s)[0]).toContain(`>${language}<`)
  })

  test.each(infoPlist.match(/NS\w+UsageDescription/g))('has a text for %s', (key) => {
    const { strings } = JSON.parse(readFileSync('ios/Denlight/InfoPlist.xcstrings', 'utf8'))

    expect(strings[key].localizations[language].stringUnit.value).toContain('Denlight')
  })
})

describe('the store settings check', () => {
  const IOS_SETTINGS = {
    appleTeamId: 'ABCDE12345',
    googleIosClientId: '2.apps.googleusercontent.com',
    googleWebClientId: '1.apps.googleusercontent.com',
    serverOrigin: 'https://pack.example.org',
  }

  function checkIosSettings(settings) {
    const directory = mkdtempSync(`${tmpdir()}/denlight-`)
    const configPath = `${directory}/app.json`
    writeFileSync(configPath, JSON.stringify(settings))
    const result = spawnSync(
      process.execPath,
      ['scripts/checkStoreSettings.js', 'ios', configPath],
      { encoding: 'utf8' },
    )
    rmSync(directory, { recursive: true })
    return result
  }

  test('accepts complete settings', () => {
    expect(checkIosSettings(IOS_SETTINGS).status).toBe(0)
  })

  test.each([
    ['googleIosClientId', ''],
    ['serverOrigin', 'https://denlight.example'],
  ])('rejects the placeholder of %s', (key, placeholder) => {
    expect(checkIosSettings({ ...IOS_SETTINGS, [key]: placeholder })).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(key),
    })
  })
})
