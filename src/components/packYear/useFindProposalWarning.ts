import { useTranslation } from 'react-i18next'

import type { EventProposal } from '../../domain/packYear/proposals'
import { useListDateWarnings } from '../calendar/useListDateWarnings'

/** Returns a function that gives the main reason, if any, to review a proposed event. */
export function useFindProposalWarning(): (proposal: EventProposal) => string | undefined {
  const { t } = useTranslation()
  const listDateWarnings = useListDateWarnings()
  return ({ draft, duplicateRisk }) =>
    duplicateRisk
      ? t(`packYear.${duplicateRisk}`)
      : listDateWarnings({ ...draft.times, location: draft.location })[0]
}
