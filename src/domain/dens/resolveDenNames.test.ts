import { buildDatedDen, buildDirectory, DEN_DATE } from '../../../test/support/dens'
import { resolveDenNames } from './resolveDenNames'

function resolveNames(texts, dens = []) {
  return [...resolveDenNames(buildDirectory(dens), texts, DEN_DATE).values()]
}

test('"Wolf Den 3" and "Wolf Den 7" are two dens', () => {
  expect(resolveNames(['Wolf Den 3', 'Wolf Den 7'])).toEqual(
    ['Wolf 3', 'Wolf 7'].map(buildDatedDen),
  )
})

test('a rank without a number denotes its only den', () => {
  const den = buildDatedDen('Wolf 3')

  expect(resolveNames(['wolves'], [den])).toEqual([den])
})

test("a rank's only den takes the file's number", () => {
  const den = buildDatedDen('Wolf')

  expect(resolveNames(['Wolf Den 3'], [den])).toEqual([{ ...den, label: '3' }])
})

test('another number is another den', () => {
  expect(resolveNames(['Wolf Den 7'], [buildDatedDen('Wolf 3')])).toEqual([buildDatedDen('Wolf 7')])
})

test.each(['dragons', 'Wolf Dragons'])('"%s" denotes the Wolf den labeled Dragons', (text) => {
  const den = { ...buildDatedDen('Wolf'), label: 'Dragons' }

  expect(resolveNames([text], [den])).toEqual([den])
})

test('an empty name denotes no den', () => {
  expect(resolveNames([''])).toEqual([])
})
