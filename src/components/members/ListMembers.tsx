import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList } from 'react-native'

import { listHouseholdDenIds } from '../../domain/dens/householdDens'
import { getListedRole, searchMembers } from '../../domain/members/memberList'
import type { Membership } from '../../generated/api'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectMembers } from '../../redux/members/memberSelectors'
import { membersResource } from '../../redux/members/membersSlice'
import { useFormatDens } from '../dens/useFormatDens'
import { useScrollToTopRef } from '../hooks/useScrollToTopRef'
import CardSegment from '../kit/CardSegment'
import { LIST_WINDOW_SIZE } from '../kit/listWindow'
import PullToRefresh from '../kit/PullToRefresh'
import StateNoResults from '../kit/StateNoResults'
import { useScreenContentStyle } from '../kit/useScreenContentStyle'
import RowMember from './RowMember'
import StateMembersPending from './StateMembersPending'
import { useFormatPosition } from './useFormatPosition'
import { useShowMemberActions } from './useShowMemberActions'

type Props = {
  header: React.ReactElement
  /** The number of rows that fit below `header`. */
  initialRowCount?: number
  membership: Membership
  query?: string
}

export default function ListMembers(props: Props): React.ReactElement {
  const { header, initialRowCount = 10, membership, query = '' } = props
  const contentStyle = useScreenContentStyle()
  const packId = membership.pack.id
  const { t } = useTranslation()
  const formatDens = useFormatDens(packId)
  const formatPosition = useFormatPosition(packId)
  const dispatch = useAppDispatch()
  const showMemberActions = useShowMemberActions(membership)
  const members = useAppSelector((state) => selectMembers(state, packId))
  const matches = searchMembers(members, query, (member) => [
    t(`members.roles.${getListedRole(member)}`),
    formatPosition(member),
    formatDens(listHouseholdDenIds(member.dens)),
  ])

  // No socket event announces a changed display name.
  useFocusEffect(
    useCallback(() => {
      dispatch(membersResource.refresh(packId))
    }, [dispatch, packId]),
  )

  const listRef = useScrollToTopRef<FlatList<(typeof matches)[number]>>()
  return (
    <FlatList
      ListEmptyComponent={
        members.length === 0 ? (
          <StateMembersPending packId={packId} />
        ) : (
          <StateNoResults query={query} />
        )
      }
      ListHeaderComponent={header}
      contentContainerStyle={contentStyle}
      data={matches}
      initialNumToRender={initialRowCount}
      keyboardShouldPersistTaps="handled"
      ref={listRef}
      refreshControl={<PullToRefresh />}
      renderItem={({ index, item }) => (
        <CardSegment isFirst={index === 0} isLast={index === matches.length - 1}>
          <RowMember member={item} onPress={showMemberActions} packId={packId} />
        </CardSegment>
      )}
      windowSize={LIST_WINDOW_SIZE}
    />
  )
}
