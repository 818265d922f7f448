import ListFilter from 'lucide-react-native/icons/list-filter'
import { useTranslation } from 'react-i18next'

import type { CalendarFilter } from '../../domain/calendar/calendarEntries'
import { joinDetails } from '../../domain/text'
import type { LocalDate } from '../../domain/time/localTime'
import { useAppTheme } from '../../global/theme/theme'
import AppText from '../kit/AppText'
import ButtonLink from '../kit/ButtonLink'
import { layoutStyles } from '../kit/layoutStyles'
import Row from '../kit/Row'
import { useFormatDenFilter } from './useFormatDenFilter'

/** The dens are named as on `date`. */
type Props = { date: LocalDate; filter: CalendarFilter; onClear: () => void }

/** Names the active filter. It renders nothing while every entry is shown. */
export default function BarCalendarFilter(props: Props): React.ReactElement | null {
  const { date, filter, onClear } = props
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  const formatDenFilter = useFormatDenFilter()
  const text = joinDetails(
    filter.denIds.length > 0 && formatDenFilter(filter.denIds, date),
    ...filter.types.map((type) => t(`calendar.eventTypes.${type}`)),
  )
  return text === '' ? null : (
    <Row>
      <ListFilter color={colors.textMuted} size={18} />
      <AppText color="textMuted" style={layoutStyles.grow} variant="detail">
        {text}
      </AppText>
      <ButtonLink label={t('calendar.filter.showAll')} onPress={onClear} />
    </Row>
  )
}
