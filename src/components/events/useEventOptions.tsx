import type { LucideIcon } from 'lucide-react-native'
import AlarmClock from 'lucide-react-native/icons/alarm-clock'
import Backpack from 'lucide-react-native/icons/backpack'
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark'
import { useTranslation } from 'react-i18next'

import { calculateReplyByDate } from '../../domain/events/replyByDate'
import { formatDate } from '../../domain/time/formatting'
import type { Event } from '../../generated/api'
import type { Tone } from '../../global/theme/colors'
import { useAppSelector } from '../../redux/hooks'
import { selectActivePackId, selectTimeZone } from '../../redux/packs/packSelectors'
import { selectEventReplies } from '../../redux/responses/responseSelectors'
import { useToday } from '../hooks/useToday'
import ModalPackingList from '../packing/ModalPackingList'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalEventQuestion from './ModalEventQuestion'
import ModalReplyBy from './ModalReplyBy'

type EventOption = {
  /** Describes the option in the Add menu. */
  detail: string
  icon: LucideIcon
  label: string
  /** Opens the option's form. */
  onPress: () => void
  /** The option's current value, or null if the event does not use it. */
  summary: { detail: string; title: string } | null
  tone: Tone
}

/** The options of which an event has at most one. Those that involve RSVPs need a pack. */
export function useEventOptions(event: Event): EventOption[] {
  const { packingList, question } = event
  const { t } = useTranslation()
  const showSheet = useShowSheet()
  const today = useToday()
  const hasPack = useAppSelector(selectActivePackId) !== null
  const replyByDate = calculateReplyByDate(event, useAppSelector(selectTimeZone))
  const replies = useAppSelector((state) => selectEventReplies(state, event.id)) ?? []
  const answerCount = replies.filter(({ rsvp }) => rsvp?.questionAnswer).length

  const replyByOption: EventOption = {
    detail: t('events.add.replyBy'),
    icon: AlarmClock,
    label: t('events.replyBy.title'),
    onPress: () => showSheet((close) => <ModalReplyBy event={event} onClose={close} />),
    summary: replyByDate
      ? {
          detail: t(replyByDate < today ? 'events.replyBy.late' : 'events.replyBy.detail'),
          title: t('events.replyBy.tag', { date: formatDate(replyByDate) }),
        }
      : null,
    tone: 'warning',
  }
  const questionOption: EventOption = {
    detail: t('events.add.question'),
    icon: MessageCircleQuestionMark,
    label: t('events.question.title'),
    onPress: () =>
      showSheet((close) => (
        <ModalEventQuestion event={event} hasAnswers={answerCount > 0} onClose={close} />
      )),
    summary: question
      ? { detail: t('events.question.answerCount', { count: answerCount }), title: question }
      : null,
    tone: 'purple',
  }
  const packingOption: EventOption = {
    detail: t('events.add.packingList'),
    icon: Backpack,
    label: t('events.packing.title'),
    onPress: () => showSheet((close) => <ModalPackingList event={event} onClose={close} />),
    summary:
      packingList.length > 0
        ? {
            detail: t('events.packing.itemCount', { count: packingList.length }),
            title: t('events.packing.title'),
          }
        : null,
    tone: 'teal',
  }
  return hasPack ? [replyByOption, questionOption, packingOption] : [packingOption]
}
