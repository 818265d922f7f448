import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { ChangedField } from '../../domain/calendar/diffCalendar'
import type { Update } from '../../domain/calendarImport/types'
import type { Event } from '../../generated/api'
import { useFormatEventTimes } from '../hooks/useFormatEventTimes'
import AppText from '../kit/AppText'
import Column from '../kit/Column'
import { preventValueBreaks } from '../kit/preventValueBreaks'
import { rowStyles } from '../kit/RowItem'
import TileEventStart from './TileEventStart'

type Props = { update: Update }

export default function RowChangedEvent(props: Props): React.ReactElement {
  const { changedFields, event, values } = props.update
  const { t } = useTranslation()
  const formatEventTimes = useFormatEventTimes()
  const updatedEvent = { ...event, ...values }

  function formatField(version: Event, field: ChangedField): string {
    return field === 'time' ? preventValueBreaks(formatEventTimes(version)) : version[field]
  }

  return (
    <View accessible style={[rowStyles.row, styles.row]}>
      <TileEventStart times={updatedEvent} type={event.type} />
      <Column flexGrow gap={4}>
        <AppText numberOfLines={3} variant="itemTitle">
          {updatedEvent.title}
        </AppText>
        {changedFields.map((field) => {
          const oldText = formatField(event, field)
          const newText = formatField(updatedEvent, field) || t('calendarImport.review.emptyValue')
          return (
            <View key={field}>
              {oldText !== '' && (
                <AppText
                  color="textMuted"
                  numberOfLines={2}
                  style={styles.oldValue}
                  variant="detail">
                  {oldText}
                </AppText>
              )}
              <AppText numberOfLines={4} variant="control">
                {t(`calendarImport.review.newValues.${field}`, { value: newText })}
              </AppText>
            </View>
          )
        })}
      </Column>
    </View>
  )
}

const styles = StyleSheet.create({
  oldValue: { textDecorationLine: 'line-through' },
  row: { alignItems: 'flex-start' },
})
