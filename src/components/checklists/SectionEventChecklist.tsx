import ListChecks from 'lucide-react-native/icons/list-checks'
import { useTranslation } from 'react-i18next'

import { selectEventChecklist } from '../../redux/checklists/checklistSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectEventReplies } from '../../redux/responses/responseSelectors'
import CardRows from '../kit/CardRows'
import TileIcon from '../kit/TileIcon'
import RowChecklist from './RowChecklist'

type Props = { eventId: string }

/** A leader's link to an event's checklist. Renders nothing without one, or without its families. */
export default function SectionEventChecklist(props: Props): React.ReactElement | null {
  const { eventId } = props
  const { t } = useTranslation()
  const checklist = useAppSelector(
    (state) => selectEventReplies(state, eventId) && selectEventChecklist(state, eventId),
  )
  if (!checklist) {
    return null
  }
  return (
    <CardRows>
      <RowChecklist
        checklist={checklist}
        leading={<TileIcon icon={ListChecks} tone="success" />}
        title={t('checklists.eventTitle')}
      />
    </CardRows>
  )
}
