import Check from 'lucide-react-native/icons/check'
import Users from 'lucide-react-native/icons/users'
import { useTranslation } from 'react-i18next'

import { getHouseholdOptionIndexes } from '../../domain/chat/polls'
import { joinDetails } from '../../domain/text'
import type { Poll } from '../../generated/api'
import { useAppSelector } from '../../redux/hooks'
import { selectUnregisteredHouseholds } from '../../redux/households/householdSelectors'
import { selectIsOffline } from '../../redux/status/statusSlice'
import ButtonAction from '../kit/ButtonAction'
import type { SheetAction } from '../sheets/ModalActions'
import { useShowActions } from '../sheets/useShowActions'
import { useShowSheet } from '../sheets/useShowSheet'
import { formatPollOptions } from './formatPollOptions'
import ModalHouseholdBallot from './ModalHouseholdBallot'

type Props = { poll: Poll }

/** Renders nothing for a parent, who receives no unregistered households. */
export default function ButtonHouseholdBallots(props: Props): React.ReactElement | null {
  const { poll } = props
  const { t } = useTranslation()
  const showActions = useShowActions()
  const showSheet = useShowSheet()
  const households = useAppSelector(selectUnregisteredHouseholds)
  const isOffline = useAppSelector(selectIsOffline)

  function buildAction(householdId: string, name: string): SheetAction {
    const indexes = getHouseholdOptionIndexes(poll, householdId)
    const labels = formatPollOptions(poll).filter((_label, index) => indexes.includes(index))
    const hasVoted = labels.length > 0
    return {
      detail: hasVoted ? joinDetails(...labels) : t('announcements.poll.household.noVote'),
      icon: hasVoted ? Check : Users,
      label: name,
      onPress: () =>
        showSheet((close) => (
          <ModalHouseholdBallot householdId={householdId} name={name} onClose={close} poll={poll} />
        )),
      tone: hasVoted ? 'success' : 'neutral',
    }
  }

  function showHouseholds(): void {
    const actions = households.map(({ id, profile }) => buildAction(id, profile.name))
    showActions(t('announcements.poll.household.listTitle'), actions)
  }

  return households.length > 0 ? (
    <ButtonAction
      icon={Users}
      isCompact
      isDisabled={isOffline}
      label={t('announcements.poll.household.open')}
      onPress={showHouseholds}
      variant="neutral"
    />
  ) : null
}
