import { useNavigation } from '@react-navigation/native'
import CalendarRange from 'lucide-react-native/icons/calendar-range'
import { useTranslation } from 'react-i18next'

import { selectHasDenMetThisYear } from '../../redux/home/homeSelectors'
import { useAppSelector } from '../../redux/hooks'
import { useToday } from '../hooks/useToday'
import ButtonAction from '../kit/ButtonAction'
import CardPrompt from '../kit/CardPrompt'

type Props = { denId: string }

/** Offers to plan the den's year or, once it has met in this year, to see what is left of it. */
export default function CardNoDenMeeting(props: Props): React.ReactElement {
  const { denId } = props
  const { t } = useTranslation()
  const navigation = useNavigation()
  const today = useToday()
  const hasMet = useAppSelector((state) => selectHasDenMetThisYear(state, denId, today))
  return (
    <CardPrompt
      icon={CalendarRange}
      message={t(hasMet ? 'home.ownDen.remainingDetail' : 'home.ownDen.emptyDetail')}
      title={t(hasMet ? 'progress.meetings.noMorePlanned' : 'home.ownDen.emptyTitle')}>
      <ButtonAction
        flexGrow
        isCompact
        label={t(hasMet ? 'home.ownDen.showRemaining' : 'home.noMeeting.planYear')}
        onPress={() => navigation.navigate(hasMet ? 'DenDetail' : 'YearPlanner', { denId })}
        variant="accent"
      />
      <ButtonAction
        flexGrow
        isCompact
        label={t('home.noMeeting.action')}
        onPress={() => navigation.navigate('MeetingCreate', { denId })}
        variant="tonal"
      />
    </CardPrompt>
  )
}
