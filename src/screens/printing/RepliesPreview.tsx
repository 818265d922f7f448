import type { StaticScreenProps } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useFormatEventTimes } from '../../components/hooks/useFormatEventTimes'
import ScreenMissing from '../../components/layout/ScreenMissing'
import { formatPackName } from '../../components/packs/formatPackName'
import { renderReplySections } from '../../components/printing/familySections'
import ScreenPrintPreview from '../../components/printing/ScreenPrintPreview'
import { useEventFamilyTable } from '../../components/printing/useEventFamilyTable'
import { html } from '../../domain/printing/html'
import { createDocument, renderHeader } from '../../domain/printing/layout'
import { selectEvent } from '../../redux/calendar/calendarSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectPackProfile } from '../../redux/packs/packSelectors'

type Props = StaticScreenProps<{ eventId: string }>

export default function RepliesPreview(props: Props): React.ReactElement {
  const { eventId } = props.route.params
  const { t } = useTranslation()
  const formatEventTimes = useFormatEventTimes()
  const table = useEventFamilyTable(eventId)
  const event = useAppSelector((state) => selectEvent(state, eventId))
  const profile = useAppSelector(selectPackProfile)
  if (!event) {
    return (
      <ScreenMissing message={t('calendar.missing.message')} title={t('calendar.missing.title')} />
    )
  }
  const { title } = event
  const sections = [
    renderHeader({ overline: formatPackName(profile), subtitle: formatEventTimes(event), title }),
    renderReplySections(table, ['yes', 'maybe', 'noReply']),
  ]
  const document = createDocument({ body: html`${sections}`, fileName: 'family-list', title })
  return <ScreenPrintPreview document={document} title={t('printing.families.action')} />
}
