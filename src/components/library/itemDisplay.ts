import type { LucideIcon } from 'lucide-react-native'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import ListChecks from 'lucide-react-native/icons/list-checks'

import type { Listing } from '../../domain/library/items'
import type { LibraryAuthor } from '../../generated/api'
import type { Tone } from '../../global/theme/colors'
import { i18n } from '../../global/translations/i18n'
import { BLOCK_TYPE_STYLES } from '../blocks/blockTypeStyles'

type ItemStyle = { icon: LucideIcon; tone: Tone }

export function getItemStyle({ blockType, kind }: Pick<Listing, 'blockType' | 'kind'>): ItemStyle {
  switch (kind) {
    case 'plan':
      return { icon: ClipboardList, tone: 'primary' }
    case 'runbook':
      return { icon: ListChecks, tone: 'orange' }
    default:
      return BLOCK_TYPE_STYLES[blockType]
  }
}

export function formatAuthorName(author: LibraryAuthor | null): string {
  return author ? author.displayName || i18n.t('library.unnamedAuthor') : i18n.t('common.appName')
}
