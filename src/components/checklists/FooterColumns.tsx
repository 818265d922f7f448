import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { getMaxCount } from '../../domain/records/rules'
import type { ChecklistColumn } from '../../generated/api'
import ButtonLink from '../kit/ButtonLink'
import Row from '../kit/Row'
import TagUnsent from '../sync/TagUnsent'
import { useColumnForm } from './useColumnForm'

type Props = { checklistId: string; columns: readonly ChecklistColumn[] }

/** Follows a checklist's last row. */
export default function FooterColumns(props: Props): React.ReactElement {
  const { checklistId, columns } = props
  const { t } = useTranslation()
  const { openNewColumn } = useColumnForm(columns)
  return (
    <Row flexWrap justifyContent="space-between" style={styles.footer}>
      {columns.length < getMaxCount('checklistColumn') && (
        <ButtonLink
          icon={Plus}
          label={t('checklists.column.add')}
          onPress={() => openNewColumn(checklistId)}
        />
      )}
      <TagUnsent recordIds={columns.map(({ id }) => id)} />
    </Row>
  )
}

const styles = StyleSheet.create({ footer: { paddingTop: 8 } })
