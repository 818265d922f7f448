import { useTranslation } from 'react-i18next'

import { joinDetails } from '../../domain/text'
import type { Member } from '../../generated/api'
import { useFormatDens } from '../dens/useFormatDens'
import { useListCurrentDenIds } from '../dens/useListCurrentDenIds'

/** Returns "Treasurer · Wolf den leader", or '' for an adult with neither. Omits ended dens. */
type FormatPosition = (adult: Pick<Member, 'ledDenIds' | 'title'>) => string

/** `packId` defaults to the active pack. */
export function useFormatPosition(packId?: string): FormatPosition {
  const { t } = useTranslation()
  const formatDens = useFormatDens(packId)
  const listCurrentDenIds = useListCurrentDenIds(packId)
  return ({ ledDenIds, title }) => {
    const dens = formatDens(listCurrentDenIds(ledDenIds))
    return joinDetails(title, dens && t('members.position.denLeader', { dens }))
  }
}
