import { splitIntoBatches } from '../collections'
import { getActiveLanguage } from '../languages/activeLanguage'
import { type Html, html } from './html'
import { PREVIEW_WIDTH, STYLESHEET } from './stylesheet'

// The PDF converter enables JavaScript on both platforms, so the document itself disables it.
const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'"

/** `fileName` has no extension, and contains no user text. */
export type PrintDocument = { fileName: string; markup: string; title: string }

export function createDocument(content: {
  body: Html
  fileName: string
  title: string
}): PrintDocument {
  const { body, fileName, title } = content
  const { markup } = html`<!doctype html>
    <html lang="${getActiveLanguage()}">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <meta name="viewport" content="width=${PREVIEW_WIDTH}" />
        <title>${title}</title>
        ${STYLESHEET}
      </head>
      <body>
        <main>${body}</main>
      </body>
    </html>`
  return { fileName, markup, title }
}

export function renderHeader(text: { overline: string; subtitle: string; title: string }): Html {
  return html`<header>
    <p class="overline">${text.overline}</p>
    <h1>${text.title}</h1>
    <p>${text.subtitle}</p>
  </header>`
}

/**
 * Renders nothing if `blocks` is empty. A page break never splits a block that fits on a page, and
 * never separates the heading from the first block.
 */
export function renderSection(title: string, blocks: readonly Html[]): Html {
  const heading = html`<h2>${title}</h2>`
  const wrappedBlocks = blocks.map(
    (block, index) => html`<div class="unbroken">${index === 0 && heading}${block}</div>`,
  )
  return html`${wrappedBlocks}`
}

/** Lays out each pair of cells as a row, because WebKit does not print CSS columns. */
export function renderTwoColumns(cells: readonly Html[]): Html {
  const rows = splitIntoBatches(cells, 2).map((pair) => html`<div class="columns">${pair}</div>`)
  return html`${rows}`
}

export function renderField(label: string, value: string): Html {
  return html`<div class="row">
    <p class="label">${label}</p>
    <p class="value">${value}</p>
  </div>`
}

export function renderFootnote(text: string): Html {
  return html`<p class="paragraph"><small>${text}</small></p>`
}

export function renderCheckRow(isChecked: boolean, content: Html | string): Html {
  return html`<div class="row">
    ${renderCheckbox(isChecked)}
    <p class="value">${content}</p>
  </div>`
}

export function renderCheckbox(isChecked: boolean): Html {
  return html`<svg class="checkbox" viewBox="0 0 16 16">
    <rect x="1" y="1" width="14" height="14" rx="2" />
    ${isChecked && html`<path d="m4 8 3 3 5-6" stroke-width="2" />`}
  </svg>`
}
