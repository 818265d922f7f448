import { useTranslation } from 'react-i18next'

import { listHouseholdDenIds } from '../../domain/dens/householdDens'
import { listRelatives } from '../../domain/members/households'
import { getListedRole } from '../../domain/members/memberList'
import { joinDetails } from '../../domain/text'
import type { Member } from '../../generated/api'
import { useAppSelector } from '../../redux/hooks'
import { selectMembers } from '../../redux/members/memberSelectors'
import { selectUser } from '../../redux/session/sessionSlice'
import { useFormatDens } from '../dens/useFormatDens'
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen'
import RowItem from '../kit/RowItem'
import TileInitials from '../kit/TileInitials'
import TagMemberRole from './TagMemberRole'
import { useFormatPosition } from './useFormatPosition'

type Props = { member: Member; onPress: (member: Member) => void; packId: string }

export default function RowMember(props: Props): React.ReactElement {
  const { member, onPress, packId } = props
  const { dens, displayName, mutedAt, userId } = member
  const { t } = useTranslation()
  const formatDens = useFormatDens(packId)
  const formatPosition = useFormatPosition(packId)
  const members = useAppSelector((state) => selectMembers(state, packId))
  const isSelf = useAppSelector((state) => selectUser(state)?.id === userId)
  const relativeNames = listRelatives(members, member).map((relative) => relative.displayName)
  const isNarrowScreen = useIsNarrowScreen()
  const role = getListedRole(member)
  return (
    <RowItem
      detail={joinDetails(
        mutedAt !== null && t('members.muted'),
        formatPosition(member) || formatDens(listHouseholdDenIds(dens)),
        relativeNames.length > 0 && t('members.relatives', { names: relativeNames.join(', ') }),
      )}
      leading={<TileInitials name={displayName} />}
      onPress={() => onPress(member)}
      title={isSelf ? t('members.self', { name: displayName }) : displayName}
      trailing={isNarrowScreen && role === 'parent' ? null : <TagMemberRole role={role} />}
    />
  )
}
