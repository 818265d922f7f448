import { useNavigation } from '@react-navigation/native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket'
import { useTranslation } from 'react-i18next'

import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { countUnchecked } from '../../domain/preparation/checklist'
import { joinDetails } from '../../domain/text'
import { useAppTheme } from '../../global/theme/theme'
import { useClockFormat } from '../hooks/useClockFormat'
import { useFormatDay } from '../hooks/useFormatDay'
import ButtonAction from '../kit/ButtonAction'
import Card from '../kit/Card'
import Row from '../kit/Row'
import TextPair from '../kit/TextPair'
import TileDate from '../kit/TileDate'
import TouchArea from '../kit/TouchArea'
import ButtonStartLive from '../live/ButtonStartLive'
import { useChecklist } from './useChecklist'

type Props = { meeting: ResolvedMeeting }

export default function CardDenMeeting(props: Props): React.ReactElement {
  const { meeting } = props
  const { date, id: meetingId, startTime, title } = meeting
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const navigation = useNavigation()
  const formatDay = useFormatDay()
  const { formatTime } = useClockFormat()
  const { supplies } = useChecklist(meeting)
  const detail = joinDetails(
    formatDay(date, startTime),
    formatTime(startTime),
    supplies.length > 0 && t('preparation.toBring', { count: countUnchecked(supplies) }),
  )
  return (
    <Card>
      <TouchArea onPress={() => navigation.navigate('MeetingEditor', { meetingId })}>
        <Row gap={12}>
          <TileDate date={date} tone="teal" />
          <TextPair detail={detail} title={title} />
          <ChevronRight color={colors.textMuted} size={20} />
        </Row>
      </TouchArea>
      <Row flexWrap>
        <ButtonAction
          flexGrow
          icon={ShoppingBasket}
          isCompact
          label={t('preparation.title')}
          onPress={() =>
            navigation.navigate('MeetingEditor', { initialTab: 'getReady', meetingId })
          }
          variant="tonal"
        />
        <ButtonStartLive isCompact meeting={meeting} />
      </Row>
    </Card>
  )
}
