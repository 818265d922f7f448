import ListChecks from 'lucide-react-native/icons/list-checks'
import Users from 'lucide-react-native/icons/users'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { listHouseholdDenIds } from '../../domain/dens/householdDens'
import {
  filterReplies,
  type HouseholdReply,
  type ReplyStatus,
  sumParties,
} from '../../domain/responses/headcount'
import { countPeople } from '../../domain/responses/rsvp'
import { joinDetails } from '../../domain/text'
import type { ChecklistColumn } from '../../generated/api'
import { useAppSelector, useShallowSelector } from '../../redux/hooks'
import { selectIsAudienceKnown, selectQueuedRsvp } from '../../redux/responses/responseSelectors'
import FooterColumns from '../checklists/FooterColumns'
import ListHouseholdChecks from '../checklists/ListHouseholdChecks'
import type { HouseholdRow } from '../checklists/RowHouseholdChecks'
import { useNewChecklist } from '../checklists/useNewChecklist'
import { useFormatDens } from '../dens/useFormatDens'
import AppText from '../kit/AppText'
import ButtonLink from '../kit/ButtonLink'
import StateMessage from '../kit/StateMessage'
import { formatParty } from './rsvpDisplay'
import TagUnsentRsvp from './TagUnsentRsvp'
import { useAnswerForHousehold } from './useAnswerForHousehold'

type Props = {
  columns: readonly ChecklistColumn[]
  eventId: string
  isCanceled: boolean
  replies: readonly HouseholdReply[]
  status: ReplyStatus
}

/** The households with one `status`, and their checks. A search covers every status. */
export default function ListReplies(props: Props): React.ReactElement {
  const { columns, eventId, isCanceled, replies, status } = props
  const { t } = useTranslation()
  const formatDens = useFormatDens()
  const answerForHousehold = useAnswerForHousehold(eventId)
  const openNewChecklist = useNewChecklist()
  const isAudienceKnown = useAppSelector((state) => selectIsAudienceKnown(state, eventId))
  const queuedReplies = useShallowSelector((state) =>
    replies.filter(({ household }) => selectQueuedRsvp(state, eventId, household.id)),
  )
  const shownReplies = filterReplies(replies, status)

  function describeReply({ household, rsvp }: HouseholdReply): string {
    const dens = formatDens(listHouseholdDenIds(household.dens))
    if (!rsvp || rsvp.answer === 'no') {
      return dens
    }
    // Columns leave room for only the number of people.
    return columns.length > 0
      ? t('responses.replies.personCount', { count: countPeople(rsvp) })
      : joinDetails(formatParty(rsvp), dens)
  }

  function buildRow(reply: HouseholdReply): HouseholdRow {
    const { household, rsvp } = reply
    const ownStatus = rsvp?.answer ?? 'noReply'
    return {
      detail: joinDetails(
        ownStatus !== status && t(`responses.statuses.${ownStatus}`),
        describeReply(reply),
        household.profile && t('households.notOnApp'),
        rsvp?.questionAnswer,
      ),
      household,
      onPress: isCanceled ? undefined : () => answerForHousehold(reply),
      tag: queuedReplies.includes(reply) ? (
        <TagUnsentRsvp eventId={eventId} householdId={household.id} />
      ) : undefined,
    }
  }

  const emptyText =
    replies.length > 0
      ? t(`responses.replies.empty.${status}`, { returnObjects: true })
      : {
          message: t(`responses.replies.${isAudienceKnown ? 'emptyMessage' : 'unsentMessage'}`),
          title: t('responses.replies.emptyTitle'),
        }
  const footer = (
    <>
      {columns[0] ? (
        <FooterColumns checklistId={columns[0].checklistId} columns={columns} />
      ) : (
        <View style={styles.checklistLink}>
          <ButtonLink
            icon={ListChecks}
            label={t('checklists.addToEvent')}
            onPress={() => openNewChecklist(eventId)}
          />
        </View>
      )}
      {(isCanceled || shownReplies.length > 0) && (
        <AppText color="textMuted" variant="detail">
          {t(isCanceled ? 'responses.replies.canceledHint' : 'responses.replies.hint')}
        </AppText>
      )}
    </>
  )
  return (
    <ListHouseholdChecks
      columns={columns}
      emptyState={<StateMessage {...emptyText} icon={Users} isCompact />}
      footer={footer}
      rows={shownReplies.map(buildRow)}
      searchableRows={replies.map(buildRow)}
      summary={
        status === 'yes' || status === 'maybe'
          ? t('responses.replies.personCount', { count: countPeople(sumParties(shownReplies)) })
          : t('responses.replies.familyCount', { count: shownReplies.length })
      }
    />
  )
}

const styles = StyleSheet.create({ checklistLink: { paddingVertical: 8 } })
