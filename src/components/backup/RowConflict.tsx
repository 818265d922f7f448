import isEqual from 'fast-deep-equal'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { Conflict, RestoreEntry } from '../../domain/backup/planRestore'
import { getRecordLabel } from '../../domain/records/labels'
import { joinDetails } from '../../domain/text'
import AppText from '../kit/AppText'
import Column from '../kit/Column'
import RowCheckbox from '../kit/RowCheckbox'
import { useFormatField } from './useFormatField'

type Props = { conflict: Conflict; isReplaced: boolean; onToggle: () => void }

/** A record with both versions of each differing field that users see. */
export default function RowConflict(props: Props): React.ReactElement {
  const { conflict, isReplaced, onToggle } = props
  const { entry, phoneValue } = conflict
  const { t } = useTranslation()
  const formatField = useFormatField()
  const fileValue: Record<string, unknown> = entry.value
  const kindName = t(`backup.kinds.${entry.kind}`, { count: 1 })
  const entryLabel = getEntryLabel(entry)
  const differingFields = Object.entries(t('backup.fields', { returnObjects: true })).filter(
    ([field]) => !isEqual(phoneValue[field], fileValue[field]),
  )
  // Text that is about to be replaced is shown in full.
  const lineLimit = isReplaced ? undefined : 3
  return (
    <>
      <RowCheckbox
        detail={joinDetails(
          entryLabel && kindName,
          t(isReplaced ? 'backup.conflicts.usesFile' : 'backup.conflicts.keepsPhone'),
        )}
        isChecked={isReplaced}
        onChange={onToggle}
        title={entryLabel || kindName}
      />
      {differingFields.map(([field, fieldLabel]) => (
        <Column accessible gap={2} key={field} style={styles.field}>
          <AppText color="primary" variant="label">
            {fieldLabel}
          </AppText>
          <AppText
            color={isReplaced ? 'textMuted' : 'text'}
            numberOfLines={lineLimit}
            variant="detail">
            {t('backup.conflicts.phoneValue', { value: formatField(field, phoneValue) })}
          </AppText>
          <AppText
            color={isReplaced ? 'text' : 'textMuted'}
            numberOfLines={lineLimit}
            variant="detail">
            {t('backup.conflicts.fileValue', { value: formatField(field, fileValue) })}
          </AppText>
        </Column>
      ))}
    </>
  )
}

function getEntryLabel(entry: RestoreEntry): string {
  switch (entry.kind) {
    case 'preferences':
    case 'profile':
      return ''
    default:
      return getRecordLabel(entry.kind, entry.value)
  }
}

const styles = StyleSheet.create({
  field: { paddingBottom: 12, paddingLeft: 50, paddingRight: 14 },
})
