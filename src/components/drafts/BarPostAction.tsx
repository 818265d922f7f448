import Send from 'lucide-react-native/icons/send'
import { useTranslation } from 'react-i18next'

import { MAX_MESSAGE_LENGTH } from '../../domain/limits'
import type { Channel } from '../../generated/api'
import { selectFeedEvent } from '../../redux/feeds/feedSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectActiveMembership } from '../../redux/packs/packSelectors'
import { selectIsOffline } from '../../redux/status/statusSlice'
import { useFormatChannelName } from '../chat/useFormatChannelName'
import { usePostMessage } from '../chat/usePostMessage'
import { useRequest } from '../hooks/useRequest'
import BannerError from '../kit/BannerError'
import ButtonAction from '../kit/ButtonAction'
import Column from '../kit/Column'

type Props = {
  channel: Channel
  /** The event whose card an announcement carries. */
  eventId: string | undefined
  onPosted: () => void
  text: string
}

export default function BarPostAction(props: Props): React.ReactElement {
  const { channel, onPosted } = props
  const body = props.text.trim()
  const { t } = useTranslation()
  const postMessage = usePostMessage()
  const formatChannelName = useFormatChannelName()
  const { errorMessage, isPending, runRequest } = useRequest()
  const isOffline = useAppSelector(selectIsOffline)
  const inviteCode = useAppSelector(selectActiveMembership)?.invite?.code
  const feedEvent = useAppSelector((state) => selectFeedEvent(state, props.eventId ?? ''))
  const textError = findTextError()

  function findTextError(): string | undefined {
    if (inviteCode && body.includes(inviteCode)) {
      return t('drafts.post.hasInvite')
    }
    const count = body.length - MAX_MESSAGE_LENGTH
    return count > 0 ? t('drafts.post.tooLong', { count, limit: MAX_MESSAGE_LENGTH }) : undefined
  }

  async function postDraft(): Promise<void> {
    const eventId = channel.kind === 'announcements' ? feedEvent?.id : undefined
    await postMessage({ channelId: channel.id, body, eventId })
    onPosted()
  }

  return (
    <Column flexGrow gap={8}>
      <BannerError message={textError ?? errorMessage} />
      <ButtonAction
        icon={Send}
        isDisabled={body === '' || isOffline || textError !== undefined}
        isLoading={isPending}
        label={t('drafts.post.action', { name: formatChannelName(channel) })}
        onPress={() => runRequest(postDraft)}
      />
    </Column>
  )
}
