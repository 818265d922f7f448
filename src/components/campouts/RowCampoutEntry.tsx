import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useTranslation } from 'react-i18next'

import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import { joinDetails } from '../../domain/text'
import { useAppTheme } from '../../global/theme/theme'
import { getEntryTone } from '../calendar/eventTypeStyles'
import { useToday } from '../hooks/useToday'
import AppText from '../kit/AppText'
import Column from '../kit/Column'
import Row from '../kit/Row'
import { rowStyles } from '../kit/RowItem'
import Tag from '../kit/Tag'
import TileDate from '../kit/TileDate'
import TouchArea from '../kit/TouchArea'
import { formatDateRange } from './formatDateRange'
import { useCampoutStatus } from './useCampoutStatus'
import { useOpenCampout } from './useOpenCampout'

type Props = {
  entry: CalendarEntry
  /** Replaces the line that sums up the campout's progress. */
  progress?: React.ReactNode
}

export default function RowCampoutEntry(props: Props): React.ReactElement {
  const { id, isCanceled, lastDate, location, startDate, title } = props.entry
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const openCampout = useOpenCampout()
  const status = useCampoutStatus(id)
  const year = startDate.slice(0, 4)
  const isCurrentYear = useToday().startsWith(year)
  return (
    <TouchArea onPress={() => openCampout(id)} style={rowStyles.row}>
      <TileDate caption="shortMonth" date={startDate} tone={getEntryTone(props.entry)} />
      <Column flexGrow gap={2}>
        <AppText numberOfLines={3} variant="itemTitle">
          {title}
        </AppText>
        <AppText color="textMuted" numberOfLines={3} variant="detail">
          {joinDetails(formatDateRange(startDate, lastDate), !isCurrentYear && year, location)}
        </AppText>
        {isCanceled ? (
          <Row>
            <Tag label={t('calendar.canceled')} tone="danger" />
          </Row>
        ) : (
          (props.progress ?? (
            <AppText color={status ? 'textMuted' : 'primary'} variant="label">
              {status ?? t('campouts.create.submit')}
            </AppText>
          ))
        )}
      </Column>
      <ChevronRight color={colors.textMuted} size={20} />
    </TouchArea>
  )
}
