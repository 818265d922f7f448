import Tent from 'lucide-react-native/icons/tent'
import { useTranslation } from 'react-i18next'

import { useAppSelector } from '../../redux/hooks'
import { selectRecord } from '../../redux/planning/planningSelectors'
import CardRows from '../kit/CardRows'
import RowItem from '../kit/RowItem'
import Section from '../kit/Section'
import TileIcon from '../kit/TileIcon'
import { useCampoutStatus } from './useCampoutStatus'
import { useOpenCampout } from './useOpenCampout'

type Props = { eventId: string }

/** Links to the event's campout. An event of the campout type that has none offers to start it. */
export default function SectionEventCampout(props: Props): React.ReactElement | null {
  const { eventId } = props
  const { t } = useTranslation()
  const openCampout = useOpenCampout()
  const event = useAppSelector((state) => selectRecord(state, 'event', eventId))
  const status = useCampoutStatus(eventId)
  const canStart = event?.type === 'campout' && event.canceledAt === null
  if (!status && !canStart) {
    return null
  }
  return (
    <Section title={t('campouts.event.title')}>
      <CardRows>
        <RowItem
          detail={status ?? t('campouts.event.detail')}
          leading={<TileIcon icon={Tent} tone="success" />}
          onPress={() => openCampout(eventId)}
          title={t(status ? 'campouts.event.open' : 'campouts.event.start')}
        />
      </CardRows>
    </Section>
  )
}
