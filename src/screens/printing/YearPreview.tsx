import type { StaticScreenProps } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { formatDen } from '../../components/dens/denDisplay'
import { useClockFormat } from '../../components/hooks/useClockFormat'
import { useToday } from '../../components/hooks/useToday'
import Chip from '../../components/kit/Chip'
import ChipRow from '../../components/kit/ChipRow'
import RowCheckbox from '../../components/kit/RowCheckbox'
import Segments from '../../components/kit/Segments'
import { useLanguageChoice } from '../../components/languages/useLanguageChoice'
import { formatPackName } from '../../components/packs/formatPackName'
import ScreenPrintPreview from '../../components/printing/ScreenPrintPreview'
import { createYearDocument } from '../../components/printing/yearDocument'
import { listActiveDens } from '../../domain/dens/denDirectory'
import { getProgramYearStart } from '../../domain/dens/programYear'
import { buildInviteLink } from '../../domain/packs/inviteCode'
import { useServices } from '../../global/services/ServicesContext'
import { selectCalendarEntries, selectNoMeetingDates } from '../../redux/calendar/calendarSelectors'
import { selectDenDirectory } from '../../redux/dens/denSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectActiveMembership, selectPackProfile } from '../../redux/packs/packSelectors'

/** Without `denId`, it starts with the pack's calendar. */
type Props = StaticScreenProps<{ denId?: string; year: number }>

export default function YearPreview(props: Props): React.ReactElement {
  const { year } = props.route.params
  const { t } = useTranslation()
  const { appLinkOrigin } = useServices()
  const { inputProps, languages } = useLanguageChoice()
  const clock = useClockFormat()
  const today = useToday()
  const directory = useAppSelector(selectDenDirectory)
  const entries = useAppSelector(selectCalendarEntries)
  const noMeetingDates = useAppSelector(selectNoMeetingDates)
  const packName = formatPackName(useAppSelector(selectPackProfile))
  const code = useAppSelector((state) => selectActiveMembership(state)?.invite?.code)
  const [denId, setDenId] = useState(props.route.params.denId)
  const [hasQrCode, setHasQrCode] = useState(false)

  const dens = listActiveDens(directory, getProgramYearStart(year, directory.yearStartMonth))
  const den = dens.find(({ id }) => id === denId)
  const invite =
    hasQrCode && code ? { code, link: buildInviteLink(appLinkOrigin, code) } : undefined
  const source = { clock, den, directory, entries, invite, noMeetingDates, packName, today, year }
  const options = (
    <>
      {dens.length > 0 && (
        <ChipRow>
          {[undefined, ...dens].map((choice) => (
            <Chip
              isSelected={choice === den}
              key={choice?.id ?? 'pack'}
              label={choice ? formatDen(choice) : t('calendar.wholePack')}
              onPress={() => setDenId(choice?.id)}
            />
          ))}
        </ChipRow>
      )}
      {code !== undefined && (
        <RowCheckbox
          detail={hasQrCode ? t('printing.poster.notice') : undefined}
          isChecked={hasQrCode}
          isOutlined
          onChange={setHasQrCode}
          title={t('packYear.print.addQrCode')}
        />
      )}
    </>
  )
  return (
    <ScreenPrintPreview
      document={createYearDocument(source, languages)}
      notice={options}
      segments={<Segments {...inputProps} />}
      title={t('packYear.print.action')}
    />
  )
}
