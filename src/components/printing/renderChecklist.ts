import { splitIntoBatches } from '../../domain/collections'
import { type Html, html } from '../../domain/printing/html'
import { renderTwoColumns } from '../../domain/printing/layout'
import { i18n } from '../../global/translations/i18n'

// Two blocks of this size fit on one page.
const ITEMS_PER_BLOCK = 30

/** Returns blocks for renderSection. Each repeats `title`, so no page starts with unlabeled items. */
export function renderChecklist(title: string, items: readonly Html[]): Html[] {
  return splitIntoBatches(items, ITEMS_PER_BLOCK).map((chunk, index) => {
    const heading = index === 0 ? title : i18n.t('printing.continued', { title })
    return html`<h3>${heading}</h3>
      ${renderTwoColumns(chunk)}`
  })
}
