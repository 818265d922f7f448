import Check from 'lucide-react-native/icons/check'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import type { FamilyChecklistItem } from '../../generated/api'
import { useHasLargeText } from '../hooks/useHasLargeText'
import Row from '../kit/Row'
import RowItem from '../kit/RowItem'
import Tag from '../kit/Tag'

type Props = { detail?: string; item: FamilyChecklistItem }

export default function RowHandIn(props: Props): React.ReactElement {
  const { detail, item } = props
  const { t } = useTranslation()
  const hasLargeText = useHasLargeText()
  const status = item.isChecked ? (
    <Tag icon={Check} label={t('checklists.family.received')} tone="success" />
  ) : (
    <Tag label={t('checklists.family.notYet')} tone="warning" />
  )
  return (
    <RowItem
      detail={detail}
      title={item.name}
      trailing={<Row style={hasLargeText && styles.fullWidth}>{status}</Row>}
    />
  )
}

// Moves the status below the title, whatever the width of its label.
const styles = StyleSheet.create({ fullWidth: { width: '100%' } })
