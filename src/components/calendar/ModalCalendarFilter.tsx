import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { CalendarFilter } from '../../domain/calendar/calendarEntries'
import { selectCalendarEntries } from '../../redux/calendar/calendarSelectors'
import { useAppSelector } from '../../redux/hooks'
import InputDens from '../dens/InputDens'
import FormField from '../forms/FormField'
import { toggleSelection } from '../forms/toggleSelection'
import ButtonAction from '../kit/ButtonAction'
import Chip from '../kit/Chip'
import ChipRow from '../kit/ChipRow'
import ModalSheet from '../sheets/ModalSheet'
import type { CloseSheet } from '../sheets/useShowSheet'
import { ENTRY_TYPE_STYLES, ENTRY_TYPES } from './eventTypeStyles'

type Props = { initialFilter: CalendarFilter; onClose: CloseSheet<CalendarFilter> }

export default function ModalCalendarFilter(props: Props): React.ReactElement {
  const { initialFilter, onClose } = props
  const { t } = useTranslation()
  const entries = useAppSelector(selectCalendarEntries)
  const [denIds, setDenIds] = useState(initialFilter.denIds)
  const [types, setTypes] = useState(initialFilter.types)
  const offeredTypes = new Set([...initialFilter.types, ...entries.map(({ type }) => type)])
  return (
    <ModalSheet
      footer={<ButtonAction label={t('common.done')} onPress={() => onClose({ denIds, types })} />}
      onDismiss={onClose}
      title={t('calendar.filter.title')}>
      <InputDens
        emptyLabel={t('calendar.filter.allDens')}
        hint={t('calendar.filter.hint')}
        isFilter
        onChange={setDenIds}
        value={denIds}
      />
      {offeredTypes.size > 0 && (
        <FormField label={t('calendar.editor.type')}>
          <ChipRow flexWrap>
            {ENTRY_TYPES.filter((type) => offeredTypes.has(type)).map((type) => (
              <Chip
                key={type}
                {...ENTRY_TYPE_STYLES[type]}
                isSelected={types.includes(type)}
                label={t(`calendar.eventTypes.${type}`)}
                onPress={() => setTypes(toggleSelection(types, type))}
                role="checkbox"
              />
            ))}
          </ChipRow>
        </FormField>
      )}
    </ModalSheet>
  )
}
