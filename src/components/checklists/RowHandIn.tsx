import Check from 'lucide-react-native/icons/check'
import { useTranslation } from 'react-i18next'

import type { FamilyChecklistItem } from '../../generated/api'
import RowItem from '../kit/RowItem'
import Tag from '../kit/Tag'

type Props = { detail?: string; item: FamilyChecklistItem }

export default function RowHandIn(props: Props): React.ReactElement {
  const { detail, item } = props
  const { t } = useTranslation()
  const status = item.isChecked ? (
    <Tag icon={Check} label={t('checklists.family.received')} tone="success" />
  ) : (
    <Tag label={t('checklists.family.notYet')} tone="warning" />
  )
  return <RowItem detail={detail} title={item.name} trailing={status} />
}
