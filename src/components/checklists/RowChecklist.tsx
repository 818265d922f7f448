import { useTranslation } from 'react-i18next'

import { getColumnProgress } from '../../domain/checklists/checks'
import { joinDetails } from '../../domain/text'
import type { Checklist } from '../../generated/api'
import { selectColumns, selectExpectedHouseholds } from '../../redux/checklists/checklistSelectors'
import { useShallowSelector } from '../../redux/hooks'
import RowItem from '../kit/RowItem'
import { useOpenChecklist } from './useOpenChecklist'

type Props = { checklist: Checklist; leading: React.ReactElement; title: string }

/** Opens a checklist, and shows the progress of each of its columns. */
export default function RowChecklist(props: Props): React.ReactElement {
  const { checklist, leading, title } = props
  const { t } = useTranslation()
  const openChecklist = useOpenChecklist()
  const columns = useShallowSelector((state) => selectColumns(state, checklist.id))
  const households = useShallowSelector((state) => selectExpectedHouseholds(state, checklist))
  const details = columns.map((column) =>
    households.length === 0
      ? column.name
      : t('checklists.column.progress', {
          ...getColumnProgress(column, households),
          name: column.name,
        }),
  )
  return (
    <RowItem
      detail={joinDetails(...details)}
      leading={leading}
      onPress={() => openChecklist(checklist)}
      title={title}
    />
  )
}
