import { formatScriptPreview } from './formatScriptPreview'

test('omits headings and step numbers', () => {
  const script = 'Set up:\n1. Tape a line.\n\n2. Fold a plane.'

  expect(formatScriptPreview(script)).toBe('Tape a line. Fold a plane.')
})

test('omits speakers and the parentheses of a stage direction', () => {
  const script = '(Lights down.)\nCUBMASTER: Welcome, everyone.'

  expect(formatScriptPreview(script)).toBe('Lights down. Welcome, everyone.')
})
