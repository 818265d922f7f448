import { useNavigation } from '@react-navigation/native'
import PawPrint from 'lucide-react-native/icons/paw-print'
import { useTranslation } from 'react-i18next'

import { useAppSelector } from '../../redux/hooks'
import { selectRecords } from '../../redux/planning/planningSelectors'
import Row from '../kit/Row'
import CardAwardCount from './CardAwardCount'
import CardCount from './CardCount'
import CardOpenSpotCount from './CardOpenSpotCount'

type Props = { hasPack: boolean; meetingId: string | undefined }

/** The roster's size replaces the card that needs a meeting, or the one that needs a pack. */
export default function RowHomeCounts(props: Props): React.ReactElement {
  const { hasPack, meetingId } = props
  const { t } = useTranslation()
  const navigation = useNavigation()
  const scoutCount = useAppSelector((state) => selectRecords(state, 'scout').length)
  const scoutCard = (
    <CardCount
      count={scoutCount}
      icon={PawPrint}
      label={t('home.counts.scouts')}
      onPress={() => navigation.navigate('Scouts')}
      tone="teal"
    />
  )
  return (
    <Row gap={12}>
      {meetingId ? <CardAwardCount meetingId={meetingId} /> : scoutCard}
      {hasPack ? <CardOpenSpotCount /> : scoutCard}
    </Row>
  )
}
