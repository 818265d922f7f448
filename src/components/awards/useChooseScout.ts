import User from 'lucide-react-native/icons/user'
import UserPlus from 'lucide-react-native/icons/user-plus'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'

import type { Recipient, RecipientMatch } from '../../domain/awards/matchRecipients'
import { formatScoutName } from '../../domain/scouts/names'
import { joinDetails } from '../../domain/text'
import type { Scout } from '../../generated/api'
import { selectScoutAwards } from '../../redux/awards/awardSelectors'
import { useAppStore } from '../../redux/hooks'
import { formatDen } from '../dens/denDisplay'
import { useShowActions } from '../sheets/useShowActions'

/** Returns a function that asks which scout one of the ambiguous `recipients` is. */
export function useChooseScout(
  recipients: readonly Recipient[],
  onChoose: (recipient: Recipient, match: RecipientMatch) => void,
): (recipient: Recipient) => void {
  const { t } = useTranslation()
  const store = useAppStore()
  const showActions = useShowActions()

  /** Earlier awards are all that distinguishes two scouts with the same name and den. */
  function describeCandidate(scout: Scout, recipient: Recipient): string {
    const awards = selectScoutAwards(store.getState(), scout.id).map(({ award }) => award)
    const isChosen = recipients.some((other) => other !== recipient && other.match === scout)
    return joinDetails(
      isChosen && t('awards.import.alreadyChosen'),
      awards.length > 0
        ? t('awards.import.earlierAwards', { awards: awards.join(', ') })
        : t('awards.empty.title'),
    )
  }

  return (recipient) =>
    showActions(t('awards.import.question', { award: recipient.awards[0]?.award }), [
      ...recipient.candidates.map((scout) => ({
        detail: describeCandidate(scout, recipient),
        icon: User,
        label: joinDetails(formatScoutName(scout), formatDen(scout.den)),
        onPress: () => onChoose(recipient, scout),
      })),
      {
        detail: joinDetails(formatScoutName(recipient.draft), formatDen(recipient.draft.den)),
        icon: UserPlus,
        label: t('scouts.import.addAsNew'),
        onPress: () => onChoose(recipient, 'new'),
      },
      {
        icon: X,
        label: t('scouts.import.omit'),
        onPress: () => onChoose(recipient, 'omitted'),
        tone: 'neutral',
      },
    ])
}
