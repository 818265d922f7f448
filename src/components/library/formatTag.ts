import library from '../../global/translations/en/library.json'
import { i18n } from '../../global/translations/i18n'

/** Tags are stored in English. A rank, or a tag that this version lacks, is shown as stored. */
export function formatTag(tag: string): string {
  return isTranslatedTag(tag) ? i18n.t(`library.tags.${tag}`) : tag
}

function isTranslatedTag(tag: string): tag is keyof typeof library.tags {
  return Object.hasOwn(library.tags, tag)
}
