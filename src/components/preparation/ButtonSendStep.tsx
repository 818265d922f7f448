import { useNavigation } from '@react-navigation/native'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import Share from 'lucide-react-native/icons/share'
import { useTranslation } from 'react-i18next'

import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { formatDate } from '../../domain/time/formatting'
import { selectConversations } from '../../redux/chat/chatSelectors'
import { appendToDraft } from '../../redux/chat/chatThunks'
import { useAppDispatch, useShallowSelector } from '../../redux/hooks'
import { selectActivePackId } from '../../redux/packs/packSelectors'
import { useFormatChannelName } from '../chat/useFormatChannelName'
import ButtonLink from '../kit/ButtonLink'
import ModalSharePreview from '../sharing/ModalSharePreview'
import { useShowActions } from '../sheets/useShowActions'
import { useShowSheet } from '../sheets/useShowSheet'

type Props = { meeting: ResolvedMeeting; text: string }

/** Puts a step for families into a channel's composer, or previews it for the share sheet. */
export default function ButtonSendStep(props: Props): React.ReactElement {
  const { date, event, title } = props.meeting
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const showActions = useShowActions()
  const showSheet = useShowSheet()
  const formatChannelName = useFormatChannelName()
  const channels = useShallowSelector((state) =>
    selectConversations(state)
      .map(({ channel }) => channel)
      .filter(({ packId }) => packId === selectActivePackId(state))
      .filter(({ kind, postingRestriction }) => kind !== 'direct' && !postingRestriction),
  )
  const text = t('preparation.send.message', {
    date: formatDate(date, 'long'),
    text: props.text,
    title: event?.title ?? title,
  })

  function previewSharing(): void {
    const version = {
      description: t('preparation.send.description'),
      label: t('sharing.families.label'),
      text,
    }
    showSheet((close) => (
      <ModalSharePreview onClose={close} title={t('preparation.send.title')} versions={[version]} />
    ))
  }

  function openComposer(channelId: string): void {
    dispatch(appendToDraft(channelId, text))
    navigation.navigate('Channel', { channelId })
  }

  function chooseDestination(): void {
    showActions(t('preparation.send.title'), [
      ...channels.map((channel) => ({
        icon: MessageCircle,
        label: t('preparation.send.postIn', { name: formatChannelName(channel) }),
        onPress: () => openComposer(channel.id),
      })),
      { icon: Share, label: t('preparation.send.otherApp'), onPress: previewSharing, tone: 'teal' },
    ])
  }

  return channels.length > 0 ? (
    <ButtonLink label={t('preparation.send.post')} onPress={chooseDestination} />
  ) : (
    <ButtonLink label={t('preparation.send.send')} onPress={previewSharing} />
  )
}
