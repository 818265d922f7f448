import { STYLESHEET } from './stylesheet'

test('no class has two rules, which would mix the styles of two documents', () => {
  const selectors = STYLESHEET.markup.match(/^\.[\w-]+(?= \{)/gm)

  expect(selectors).toEqual([...new Set(selectors)])
})
