import type { StaticScreenProps } from '@react-navigation/native'
import Users from 'lucide-react-native/icons/users'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { type FormatDens, useFormatDens } from '../../components/dens/useFormatDens'
import InputSearch from '../../components/forms/InputSearch'
import AppText from '../../components/kit/AppText'
import Column from '../../components/kit/Column'
import ListGrouped from '../../components/kit/ListGrouped'
import PullToRefresh from '../../components/kit/PullToRefresh'
import StateMessage from '../../components/kit/StateMessage'
import StateNoResults from '../../components/kit/StateNoResults'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenMissing from '../../components/layout/ScreenMissing'
import RowReply from '../../components/responses/RowReply'
import { formatHousehold } from '../../components/responses/rsvpDisplay'
import { sortBy } from '../../domain/collections'
import { listHouseholdDenIds } from '../../domain/dens/householdDens'
import {
  filterReplies,
  type HouseholdReply,
  REPLY_STATUSES,
  type ReplyStatus,
  sumParties,
} from '../../domain/responses/headcount'
import { countPeople } from '../../domain/responses/rsvp'
import { joinDetails, matchesQuery } from '../../domain/text'
import { i18n } from '../../global/translations/i18n'
import { useAppSelector } from '../../redux/hooks'
import { selectEventReplies, selectIsAudienceKnown } from '../../redux/responses/responseSelectors'

type Props = StaticScreenProps<{ eventId: string }>

export default function EventReplies(props: Props): React.ReactElement {
  const { eventId } = props.route.params
  const { t } = useTranslation()
  const formatDens = useFormatDens()
  const [query, setQuery] = useState('')
  const replies = useAppSelector((state) => selectEventReplies(state, eventId))
  const isAudienceKnown = useAppSelector((state) => selectIsAudienceKnown(state, eventId))
  if (!replies) {
    return (
      <ScreenMissing message={t('calendar.missing.message')} title={t('calendar.missing.title')} />
    )
  }
  const matchingReplies = searchReplies(replies, query, formatDens)
  const groups = REPLY_STATUSES.map((status) => ({
    data: filterReplies(matchingReplies, status),
    key: status,
    title: formatGroupTitle(status, filterReplies(replies, status)),
  }))
  const header = (
    <Column gap={8}>
      <InputSearch label={t('responses.replies.search')} onChange={setQuery} value={query} />
      <AppText color="textMuted" variant="detail">
        {t('responses.replies.hint')}
      </AppText>
    </Column>
  )

  return (
    <ScreenLayout title={t('responses.replies.title')}>
      {replies.length === 0 ? (
        <StateMessage
          icon={Users}
          message={t(`responses.replies.${isAudienceKnown ? 'emptyMessage' : 'unsentMessage'}`)}
          title={t('responses.replies.emptyTitle')}
        />
      ) : (
        <ListGrouped
          ListEmptyComponent={<StateNoResults query={query} />}
          ListHeaderComponent={header}
          groups={groups}
          keyExtractor={({ household }) => household.id}
          refreshControl={<PullToRefresh />}
          renderRow={(reply) => <RowReply eventId={eventId} reply={reply} />}
        />
      )}
    </ScreenLayout>
  )
}

function searchReplies(
  replies: readonly HouseholdReply[],
  query: string,
  formatDens: FormatDens,
): HouseholdReply[] {
  const matchingReplies = replies.filter(
    ({ household: { dens, memberNames } }) =>
      query === '' ||
      matchesQuery([...memberNames, formatDens(listHouseholdDenIds(dens))].join(' '), query),
  )
  return sortBy(matchingReplies, ({ household }) => formatHousehold(household).toLowerCase())
}

function formatGroupTitle(status: ReplyStatus, replies: readonly HouseholdReply[]): string {
  const hasPeople = status === 'yes' || status === 'maybe'
  return joinDetails(
    i18n.t(`responses.statuses.${status}`),
    i18n.t('responses.replies.familyCount', { count: replies.length }),
    hasPeople &&
      i18n.t('responses.replies.personCount', { count: countPeople(sumParties(replies)) }),
  )
}
