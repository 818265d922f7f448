import { readdirSync, readFileSync } from 'node:fs'

import { FONTS } from '../src/global/theme/typography'

const XCODE_PROJECT = readFileSync('ios/Denlight.xcodeproj/project.pbxproj', 'utf8')
const FONT_FILES = Object.values(FONTS).map((fontName) => `${fontName}.ttf`)
const SOUND_FILES = readdirSync('src/assets/sounds')

test.each([...FONT_FILES, ...SOUND_FILES])('the iOS bundle includes %s', (fileName) => {
  expect(XCODE_PROJECT).toContain(`/* ${fileName} in Resources */,`)
})

test.each(FONT_FILES)('Info.plist registers %s', (fileName) => {
  expect(readFileSync('ios/Denlight/Info.plist', 'utf8')).toContain(`<string>${fileName}</string>`)
})

test.each(SOUND_FILES)('res/raw holds a current copy of %s', (fileName) => {
  const copy = readFileSync(`android/app/src/main/res/raw/${fileName}`)

  expect(copy.equals(readFileSync(`src/assets/sounds/${fileName}`))).toBe(true)
})
