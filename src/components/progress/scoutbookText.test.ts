import { openCompletedDens } from '../../../test/support/completedDens'
import { listDenCompletions } from '../../domain/progress/completions'
import { selectRecentDenYears } from '../../redux/progress/progressSelectors'
import { setEnteredInScoutbook } from '../../redux/progress/progressThunks'
import { formatScoutbookList } from './scoutbookText'

const TODAY = '2027-10-01'

function formatPackList(store, today = TODAY) {
  const text = formatScoutbookList(selectRecentDenYears(store.getState(), today), today)
  return text.replaceAll('\u00a0', ' ')
}

test("the pack's list has its dens from youngest to oldest", async () => {
  const { store } = await openCompletedDens({ bear: 'Ben', wolf: 'Wren' })

  expect(formatPackList(store)).toBe(`To enter in Scoutbook

Wolf · Bobcat
• Wren R. · Finished Sep 16, 2027

Bear · Bobcat
• Ben R. · Finished Sep 16, 2027`)
})

test('it omits what has been entered', async () => {
  const { store } = await openCompletedDens({ bear: 'Ben', wolf: 'Wren' })
  const [wolfYear] = selectRecentDenYears(store.getState(), TODAY)

  store.dispatch(setEnteredInScoutbook(listDenCompletions(wolfYear), true))

  expect(formatPackList(store)).not.toContain('Wolf')
})

test("it includes last year's work of a den that has ended", async () => {
  const { store } = await openCompletedDens({ arrow_of_light: 'Ava' })

  expect(formatPackList(store, '2028-10-01')).toContain('Arrow of Light · 2027–28 · Bobcat')
})
