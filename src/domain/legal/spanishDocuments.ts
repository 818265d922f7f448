import content from '../../../content/legal.es.json'

/** Metro evaluates a named import on first use, so the file loads when a document is shown. */
export const SPANISH_DOCUMENTS = content
