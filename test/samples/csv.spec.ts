import { globSync, readFileSync } from 'node:fs'
import path from 'node:path'

import { expect, test } from '@playwright/test'

import { decodeCsv } from '../../src/domain/csv/decodeCsv'
import { parseAwardCsv } from '../../src/domain/csv/parseAwardCsv'
import { parseRosterCsv } from '../../src/domain/csv/parseRosterCsv'

const rosterPaths = globSync(`${process.env.SAMPLES_DIRECTORY}/csv/roster_*.csv`)
const awardPaths = globSync(`${process.env.SAMPLES_DIRECTORY}/csv/awards_*.csv`)

function readSample(filePath: string) {
  const expected = JSON.parse(readFileSync(filePath.replace(/csv$/, 'expected.json'), 'utf8'))
  return { expected, text: decodeCsv(readFileSync(filePath)) }
}

test('SAMPLES_DIRECTORY has roster and award samples', () => {
  expect(rosterPaths).not.toHaveLength(0)
  expect(awardPaths).not.toHaveLength(0)
})

for (const filePath of rosterPaths) {
  test(`parses ${path.basename(filePath)}`, () => {
    const { expected, text } = readSample(filePath)

    expect(parseRosterCsv(text)).toEqual(expected.scouts)
  })
}

for (const filePath of awardPaths) {
  test(`parses ${path.basename(filePath)}`, () => {
    const { expected, text } = readSample(filePath)

    expect(parseAwardCsv(text)).toMatchObject(expected.awards)
  })
}
