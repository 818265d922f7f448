import Tent from 'lucide-react-native/icons/tent'
import { useTranslation } from 'react-i18next'

import { selectFeed } from '../../redux/feeds/feedSelectors'
import { useAppSelector } from '../../redux/hooks'
import StateNotDownloaded from '../home/StateNotDownloaded'
import StateMessage from '../kit/StateMessage'

/** Welcomes the family only to a pack that has never had an event. */
export default function StateNoAgenda(): React.ReactElement {
  const { t } = useTranslation()
  const eventCount = useAppSelector((state) => selectFeed(state)?.events.length)
  return eventCount === undefined ? (
    <StateNotDownloaded />
  ) : (
    <StateMessage
      icon={Tent}
      message={t('family.empty.message')}
      title={t(eventCount === 0 ? 'family.empty.title' : 'calendar.empty.title')}
    />
  )
}
