import CalendarX from 'lucide-react-native/icons/calendar-x'
import { useTranslation } from 'react-i18next'

import type { CalendarEvent } from '../../domain/calendar/calendarEntries'
import BannerNotice from '../kit/BannerNotice'
import { useFormatChanges } from './useFormatChanges'
import { useShareNotice } from './useShareNotice'

type Props = { event: CalendarEvent }

export default function BannerCanceled(props: Props): React.ReactElement | null {
  const { event } = props
  const { t } = useTranslation()
  const formatChanges = useFormatChanges()
  const shareNotice = useShareNotice()
  if (!event.canceledAt) {
    return null
  }
  return (
    <BannerNotice
      action={{
        label: t('calendar.cancel.share'),
        onPress: () => shareNotice(formatChanges([event])),
      }}
      icon={CalendarX}
      message={event.cancelReason}
      title={t('calendar.canceled')}
      tone="danger"
    />
  )
}
