import type { StaticScreenProps } from '@react-navigation/native'
import CalendarSearch from 'lucide-react-native/icons/calendar-search'
import ListChecks from 'lucide-react-native/icons/list-checks'
import Pin from 'lucide-react-native/icons/pin'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import FieldAttachedEvent from '../../components/announcements/FieldAttachedEvent'
import FormPoll from '../../components/announcements/FormPoll'
import { usePostMessage } from '../../components/chat/usePostMessage'
import InputText from '../../components/forms/InputText'
import { useDiscardGuard } from '../../components/forms/useDiscardGuard'
import { useCloseScreen } from '../../components/hooks/useCloseScreen'
import { useRequest } from '../../components/hooks/useRequest'
import { useToday } from '../../components/hooks/useToday'
import BannerError from '../../components/kit/BannerError'
import ButtonAction from '../../components/kit/ButtonAction'
import ButtonLink from '../../components/kit/ButtonLink'
import CardRows from '../../components/kit/CardRows'
import Column from '../../components/kit/Column'
import RowItem from '../../components/kit/RowItem'
import RowSwitch from '../../components/kit/RowSwitch'
import Section from '../../components/kit/Section'
import TileIcon from '../../components/kit/TileIcon'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenScroll from '../../components/layout/ScreenScroll'
import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import {
  createPollDraft,
  findPollErrors,
  normalizePollDraft,
  type PollDraft,
} from '../../domain/chat/pollDraft'
import { MAX_MESSAGE_LENGTH } from '../../domain/limits'
import { draftChanged } from '../../redux/chat/chatSlice'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectIsOffline } from '../../redux/status/statusSlice'

const POLL_KINDS = [
  { icon: CalendarSearch, kind: 'date', tone: 'teal' },
  { icon: ListChecks, kind: 'text', tone: 'purple' },
] as const

type Props = StaticScreenProps<{ channelId: string }>

/** The text is the channel's draft, so it persists when the screen closes. */
export default function AnnouncementEditor(props: Props): React.ReactElement {
  const { channelId } = props.route.params
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const closeScreen = useCloseScreen()
  const today = useToday()
  const isOffline = useAppSelector(selectIsOffline)
  const draft = useAppSelector((state) => state.chat.drafts[channelId] ?? '')
  const postMessage = usePostMessage()
  const [event, setEvent] = useState<CalendarEntry>()
  const [poll, setPoll] = useState<PollDraft>()
  const [isPinned, setIsPinned] = useState(false)
  const [isSubmitted, setIsSubmitted] = useState(false)
  const disableDiscardGuard = useDiscardGuard(event !== undefined || poll !== undefined)
  const { errorMessage, isPending, runRequest } = useRequest()
  const body = draft.trim()
  const bodyError = findBodyError()
  const pollErrors = poll ? findPollErrors(poll, today) : {}
  const isValid = bodyError === undefined && Object.keys(pollErrors).length === 0

  function findBodyError(): string | undefined {
    if (body.length > MAX_MESSAGE_LENGTH) {
      return t('chat.form.tooLong', { length: body.length, limit: MAX_MESSAGE_LENGTH })
    }
    return body === '' ? t('announcements.editor.errors.bodyMissing') : undefined
  }

  async function submitAnnouncement(): Promise<void> {
    setIsSubmitted(true)
    if (!isValid) {
      return
    }
    const attachments = { eventId: event?.id, isPinned, poll: poll && normalizePollDraft(poll) }
    await postMessage({ channelId, body, ...attachments })
    setIsSubmitted(false)
    dispatch(draftChanged({ channelId, text: '' }))
    disableDiscardGuard()
    closeScreen()
  }

  const footer = (
    <Column flexGrow gap={8}>
      <BannerError
        message={isSubmitted && !isValid ? t('announcements.editor.errors.summary') : errorMessage}
      />
      <ButtonAction
        isDisabled={isOffline}
        isLoading={isPending}
        label={t('announcements.editor.post')}
        onPress={() => runRequest(submitAnnouncement)}
      />
    </Column>
  )
  return (
    <ScreenLayout
      footer={footer}
      leading="close"
      offlineMessage={t('chat.form.disconnected')}
      title={t('announcements.editor.title')}>
      <ScreenScroll>
        <InputText
          error={isSubmitted ? bodyError : undefined}
          label={t(poll ? 'announcements.editor.question' : 'announcements.editor.body')}
          multiline
          onChangeText={(text) => dispatch(draftChanged({ channelId, text }))}
          value={draft}
        />
        {poll && (
          <Section
            action={
              <ButtonLink
                label={t('announcements.editor.removePoll')}
                onPress={() => setPoll(undefined)}
              />
            }
            title={t('announcements.editor.poll')}>
            <FormPoll errors={isSubmitted ? pollErrors : {}} onChange={setPoll} value={poll} />
          </Section>
        )}
        <CardRows>
          <FieldAttachedEvent onChange={setEvent} value={event} />
          {!poll &&
            POLL_KINDS.map(({ icon, kind, tone }) => (
              <RowItem
                detail={t(`announcements.editor.${kind}.detail`)}
                key={kind}
                leading={<TileIcon icon={icon} tone={tone} />}
                onPress={() => setPoll(createPollDraft(kind, today))}
                title={t(`announcements.editor.${kind}.add`)}
              />
            ))}
          <RowSwitch
            detail={t('announcements.pin.detail')}
            isOn={isPinned}
            leading={<TileIcon icon={Pin} tone="warning" />}
            onChange={setIsPinned}
            title={t('announcements.pin.add')}
          />
        </CardRows>
      </ScreenScroll>
    </ScreenLayout>
  )
}
