import { parseScript } from '../../domain/library/script'

const PREVIEW_LINE_COUNT = 3

/** Joins the first lines of `script` into one paragraph, without headings, speakers or bullets. */
export function formatScriptPreview(script: string): string {
  return parseScript(script)
    .filter(({ type }) => type !== 'heading')
    .slice(0, PREVIEW_LINE_COUNT)
    .map(({ text }) => text)
    .join(' ')
}
