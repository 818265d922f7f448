import * as fc from 'fast-check'

import { joinTexts } from './joinTexts'

test.each([
  ['unrelated texts', '', 'Door code 12', 'Bring rope', 'Door code 12\n\nBring rope'],
  ['two endings', 'Gym.', 'Gym. Code 12', 'Gym. Bring rope', 'Gym. Code 12\n\nBring rope'],
  ['two endings of one sentence', 'Bring', 'Bring tape', 'Bring rope', 'Bring tape\n\nrope'],
  ['a new first and last line', 'Gym', 'Gym\nCode 12', 'Rope\nGym', 'Rope\nGym\nCode 12'],
  ['an edited line', 'A\nAt 5\nZ', 'A\nAt 6\nZ', 'A\nAt 7\nZ', 'A\nAt 6\nAt 7\nZ'],
  ['a sentence that one side extended', '', 'Bring rope', 'Bring rope too', 'Bring rope too'],
  ['numbers that start alike', '', 'Code 1', 'Code 12', 'Code 1\n\nCode 12'],
])('joins %s', (_name, baseText, currentText, ownText, expectedText) => {
  expect(joinTexts(currentText, ownText, baseText)).toBe(expectedText)
})

test('keeps every word of both texts', () => {
  const text = fc.string({ unit: fc.constantFrom('a', 'b', ' ', '.', '\n') })
  const listWords = (value: string) => value.match(/\w+/g) ?? []
  const property = fc.property(text, text, text, (currentText, ownText, baseText) => {
    expect(listWords(joinTexts(currentText, ownText, baseText))).toEqual(
      expect.arrayContaining(listWords(`${currentText} ${ownText}`)),
    )
  })
  fc.assert(property, { numRuns: 2000, seed: 1 })
})
