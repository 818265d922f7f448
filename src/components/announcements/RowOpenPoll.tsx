import { useNavigation } from '@react-navigation/native'
import Vote from 'lucide-react-native/icons/vote'
import { useTranslation } from 'react-i18next'

import type { OpenPoll } from '../../domain/family/leaderMessages'
import { joinDetails } from '../../domain/text'
import { useHasLargeText } from '../hooks/useHasLargeText'
import { useToday } from '../hooks/useToday'
import RowItem from '../kit/RowItem'
import TileIcon from '../kit/TileIcon'
import { formatPollClosing } from './formatPollClosing'

/** Opens the announcements, where the household votes. */
export default function RowOpenPoll(props: OpenPoll): React.ReactElement {
  const { message, poll } = props
  const { t } = useTranslation()
  const navigation = useNavigation()
  const hasLargeText = useHasLargeText()
  const today = useToday()
  return (
    <RowItem
      detail={joinDetails(t('announcements.poll.voteNeeded'), formatPollClosing(poll, today))}
      leading={!hasLargeText && <TileIcon icon={Vote} tone="purple" />}
      onPress={() => navigation.navigate('Channel', { channelId: message.channelId })}
      title={message.body}
    />
  )
}
