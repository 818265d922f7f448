import { useNavigation } from '@react-navigation/native'
import Award from 'lucide-react-native/icons/award'
import { useTranslation } from 'react-i18next'

import { useAwardProgress } from '../awards/useAwardProgress'
import CardCount from './CardCount'

type Props = { meetingId: string }

export default function CardAwardCount(props: Props): React.ReactElement {
  const { meetingId } = props
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { givenCount, totalCount } = useAwardProgress(meetingId)
  const count = totalCount - givenCount
  return (
    <CardCount
      count={count}
      icon={Award}
      label={t('home.counts.awards', { count })}
      onPress={() => navigation.navigate('MeetingEditor', { initialTab: 'awards', meetingId })}
      tone="purple"
    />
  )
}
