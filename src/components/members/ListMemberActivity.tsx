import { useTranslation } from 'react-i18next'

import { groupBy } from '../../domain/collections'
import { getListedRole } from '../../domain/members/memberList'
import { formatStandaloneDate } from '../../domain/time/formatting'
import { convertToLocal } from '../../domain/time/localTime'
import type { Membership } from '../../generated/api'
import { useAppSelector } from '../../redux/hooks'
import { selectMemberActivity } from '../../redux/members/memberSelectors'
import { useClockFormat } from '../hooks/useClockFormat'
import ListGrouped from '../kit/ListGrouped'
import PullToRefresh from '../kit/PullToRefresh'
import RowItem from '../kit/RowItem'
import TileInitials from '../kit/TileInitials'
import StateMembersPending from './StateMembersPending'
import TagMemberRole from './TagMemberRole'
import { useShowMemberActions } from './useShowMemberActions'

type Props = { membership: Membership }

export default function ListMemberActivity(props: Props): React.ReactElement {
  const { id: packId, timeZone } = props.membership.pack
  const { t } = useTranslation()
  const { formatTime } = useClockFormat()
  const showMemberActions = useShowMemberActions(props.membership)
  const entries = useAppSelector((state) => selectMemberActivity(state, packId)).map((entry) => ({
    ...entry,
    ...convertToLocal(entry.timestamp, timeZone),
  }))
  const groups = [...groupBy(entries, ({ date }) => date)].map(([date, data]) => ({
    data,
    key: date,
    title: formatStandaloneDate(date, 'full'),
  }))
  return (
    <ListGrouped
      ListEmptyComponent={<StateMembersPending packId={packId} />}
      groups={groups}
      keyExtractor={({ kind, member }) => `${member.id}/${kind}`}
      refreshControl={<PullToRefresh />}
      renderRow={({ kind, member, time }) => (
        <RowItem
          detail={t(`members.activity.kinds.${kind}`, { time: formatTime(time) })}
          leading={<TileInitials name={member.displayName} />}
          onPress={() => showMemberActions(member)}
          title={member.displayName}
          trailing={<TagMemberRole role={getListedRole(member)} />}
        />
      )}
    />
  )
}
