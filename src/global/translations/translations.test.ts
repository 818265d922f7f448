import { readdirSync } from 'node:fs'

import gearLists from '../../../content/gearLists.json'
import packingLists from '../../../content/packingLists.json'
import { ENGLISH_FILES } from './en'
import { SPANISH_FILES } from './es'
import { SPANISH_FORMATS } from './es/formats'

const ENGLISH = flattenTexts({
  ...ENGLISH_FILES,
  gearLists: gearLists.en,
  packingLists: packingLists.en,
})
const SPANISH = flattenTexts({
  ...SPANISH_FILES,
  gearLists: gearLists.es,
  packingLists: packingLists.es,
})

function flattenTexts(value: object | string, path: string[] = []): Map<string, string> {
  return new Map(
    typeof value === 'string'
      ? [[path.join('.'), value]]
      : Object.entries(value).flatMap(([key, child]) => [...flattenTexts(child, [...path, key])]),
  )
}

function findKeys(texts: Map<string, string>, predicate: (key: string, text: string) => boolean) {
  return [...texts].filter(([key, text]) => predicate(key, text)).map(([key]) => key)
}

/** Ignores order and repetition. */
function formatPlaceholders(text: string) {
  return [...new Set(text.match(/\{\{.*?\}\}/g))].sort().join()
}

function removeSpanishFormats(text: string) {
  return text.replace(new RegExp(`, (${Object.keys(SPANISH_FORMATS).join('|')})}}`, 'g'), '}}')
}

test('Spanish has every English key', () => {
  expect(findKeys(ENGLISH, (key) => !SPANISH.get(key))).toEqual([])
})

test('Spanish has no extra key', () => {
  expect(findKeys(SPANISH, (key) => !ENGLISH.has(key))).toEqual([])
})

test('each Spanish text has the placeholders of its English text', () => {
  const mismatchedKeys = findKeys(
    SPANISH,
    (key, text) =>
      ENGLISH.has(key) &&
      formatPlaceholders(removeSpanishFormats(text)) !== formatPlaceholders(ENGLISH.get(key)),
  )

  expect(mismatchedKeys).toEqual([])
})

describe.each([
  ['en', ENGLISH, ENGLISH_FILES],
  ['es', SPANISH, SPANISH_FILES],
])('%s', (language, texts, files) => {
  test('index.ts lists every file', () => {
    const fileNames = readdirSync(`${__dirname}/${language}`).filter((name) =>
      name.endsWith('.json'),
    )

    expect(
      Object.keys(files)
        .map((name) => `${name}.json`)
        .sort(),
    ).toEqual(fileNames.sort())
  })

  test.each(['_one', '_other'])('every plural key has the form %s', (suffix) => {
    expect(findKeys(texts, (key) => !texts.has(key.replace(/_(zero|one|other)$/, suffix)))).toEqual(
      [],
    )
  })

  test('no text needs an Intl constructor that Hermes lacks', () => {
    const unsupportedKeys = findKeys(
      texts,
      (key, text) => /_ordinal_|_many$/.test(key) || /, (list|relativetime)\b[^{]*\}\}/.test(text),
    )

    expect(unsupportedKeys).toEqual([])
  })
})
