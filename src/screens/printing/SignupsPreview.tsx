import type { StaticScreenProps } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useClockFormat } from '../../components/hooks/useClockFormat'
import { useFormatEventTimes } from '../../components/hooks/useFormatEventTimes'
import Segments from '../../components/kit/Segments'
import ScreenMissing from '../../components/layout/ScreenMissing'
import { formatPackName } from '../../components/packs/formatPackName'
import ScreenPrintPreview from '../../components/printing/ScreenPrintPreview'
import { createSignupsDocument } from '../../components/printing/signupsDocument'
import { joinDetails } from '../../domain/text'
import { selectEvent } from '../../redux/calendar/calendarSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectPackProfile } from '../../redux/packs/packSelectors'
import { selectEventReplies, selectEventSheets } from '../../redux/responses/responseSelectors'

const AUDIENCES = ['families', 'leaders'] as const

type Props = StaticScreenProps<{ eventId: string }>

export default function SignupsPreview(props: Props): React.ReactElement {
  const { eventId } = props.route.params
  const { t } = useTranslation()
  const clock = useClockFormat()
  const formatEventTimes = useFormatEventTimes()
  const event = useAppSelector((state) => selectEvent(state, eventId))
  const sheets = useAppSelector((state) => selectEventSheets(state, eventId))
  // Claims load with the replies. Without them, every spot would print as open.
  const hasClaims = useAppSelector((state) => selectEventReplies(state, eventId) !== undefined)
  const packName = formatPackName(useAppSelector(selectPackProfile))
  const [audience, setAudience] = useState<(typeof AUDIENCES)[number]>('families')
  if (!event || !hasClaims || sheets.length === 0) {
    return (
      <ScreenMissing
        message={t('signups.print.missingMessage')}
        title={t('signups.print.missingTitle')}
      />
    )
  }
  const subtitle = joinDetails(formatEventTimes(event), event.location)
  const header = { overline: packName, subtitle, title: event.title }
  const options = AUDIENCES.map((value) => ({ label: t(`sharing.${value}.label`), value }))
  return (
    <ScreenPrintPreview
      document={createSignupsDocument({ clock, hasNames: audience === 'leaders', header, sheets })}
      hint={t(`signups.print.descriptions.${audience}`)}
      segments={<Segments onChange={setAudience} options={options} value={audience} />}
      title={t('signups.print.title')}
    />
  )
}
