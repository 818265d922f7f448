import { splitLines } from '../text'

export type ScriptLine = {
  type: 'diagram' | 'direction' | 'heading' | 'listItem' | 'paragraph' | 'speech'
  /** The speaker of a speech, or the number or bullet of a list item. */
  label: string
  text: string
}

/** Each pattern captures a label and a text. The first match wins. */
const LINE_PATTERNS: [ScriptLine['type'], RegExp][] = [
  ['diagram', /^(Diagram:) (.+)$/],
  ['listItem', /^(\d{1,3}[.)]|[•*-])\s+(.+)$/],
  ['direction', /^()\((.+)\)$/],
  ['speech', /^([A-ZÁÉÍÑÓÚÜ][A-ZÁÉÍÑÓÚÜ\d '’&,-]{1,39}):\s+(.+)$/],
  ['heading', /^()(.{1,60}):$/],
]

/** Classifies each non-blank line of plain text. It interprets no inline markup. */
export function parseScript(script: string): ScriptLine[] {
  return splitLines(script).map(parseLine)
}

function parseLine(line: string): ScriptLine {
  for (const [type, pattern] of LINE_PATTERNS) {
    const [, label = '', text] = pattern.exec(line) ?? []
    if (text) {
      return { type, label, text }
    }
  }
  return { type: 'paragraph', label: '', text: line }
}
