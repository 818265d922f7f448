import { joinDetails } from '../../domain/text'
import { preventPhraseBreaks } from './preventPhraseBreaks'

test('a line can wrap only after a separator', () => {
  const text = preventPhraseBreaks(joinDetails('Room 12', '6 scouts coming'), 20)

  expect(text.split(' ')).toEqual(['Room\u00a012\u00a0·', '6\u00a0scouts\u00a0coming'])
})

test('a part longer than maxLength keeps its spaces', () => {
  expect(preventPhraseBreaks('Maple Grove Elementary', 20)).toBe('Maple Grove Elementary')
})
