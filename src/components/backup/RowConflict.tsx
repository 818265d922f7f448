import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { type Conflict, isRecordEntry } from '../../domain/backup/planRestore'
import { findRecordLabel } from '../../domain/records/labels'
import type { Tables } from '../../domain/records/tables'
import { joinDetails } from '../../domain/text'
import AppText from '../kit/AppText'
import Column from '../kit/Column'
import { preventValueBreaks } from '../kit/preventValueBreaks'
import RowCheckbox from '../kit/RowCheckbox'
import { formatEntryKind } from './formatEntryKind'
import { useFieldDifferences } from './useFieldDifferences'

type Props = { conflict: Conflict; isReplaced: boolean; onToggle: () => void; tables: Tables }

/** A record with both versions of each differing field that users see. */
export default function RowConflict(props: Props): React.ReactElement {
  const { conflict, isReplaced, onToggle, tables } = props
  const { entry } = conflict
  const { t } = useTranslation()
  const differences = useFieldDifferences(conflict, tables)
  const kindName = formatEntryKind(entry.kind, 1)
  const entryLabel = isRecordEntry(entry) ? findRecordLabel(tables, entry.kind, entry.value) : ''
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
      {differences.map(({ fileText, label, name, phoneText }) => (
        <Column accessible gap={2} key={name} style={styles.field}>
          <AppText color="primary" variant="label">
            {label}
          </AppText>
          <AppText
            color={isReplaced ? 'textMuted' : 'text'}
            numberOfLines={lineLimit}
            variant="detail">
            {t('backup.conflicts.phoneValue', { value: preventValueBreaks(phoneText) })}
          </AppText>
          <AppText
            color={isReplaced ? 'text' : 'textMuted'}
            numberOfLines={lineLimit}
            variant="detail">
            {t('backup.conflicts.fileValue', { value: preventValueBreaks(fileText) })}
          </AppText>
        </Column>
      ))}
    </>
  )
}

const styles = StyleSheet.create({
  field: { paddingBottom: 12, paddingLeft: 50, paddingRight: 14 },
})
