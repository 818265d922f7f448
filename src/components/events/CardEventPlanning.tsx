import ListChecks from 'lucide-react-native/icons/list-checks'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'

import type { ResolvedEvent } from '../../domain/calendar/planTimes'
import { selectEventChecklist } from '../../redux/checklists/checklistSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectRecord } from '../../redux/planning/planningSelectors'
import { selectEventReplies } from '../../redux/responses/responseSelectors'
import RowEventCampout from '../campouts/RowEventCampout'
import RowChecklist from '../checklists/RowChecklist'
import CardRows from '../kit/CardRows'
import RowItem from '../kit/RowItem'
import TileIcon from '../kit/TileIcon'
import { useShowActions } from '../sheets/useShowActions'
import { useEventAdditions } from './useEventAdditions'
import { useEventOptions } from './useEventOptions'

type Props = { event: ResolvedEvent }

/** What leaders have added to the event, and a menu of the rest. */
export default function CardEventPlanning(props: Props): React.ReactElement | null {
  const { event } = props
  const { t } = useTranslation()
  const showActions = useShowActions()
  const additions = useEventAdditions(event)
  const options = useEventOptions(event.record)
  const hasCampout = useAppSelector(
    (state) => selectRecord(state, 'campout', event.id) !== undefined,
  )
  const canStartCampout = event.type === 'campout' && event.canceledAt === null
  // A checklist cannot be shown without the event's households.
  const checklist = useAppSelector(
    (state) => selectEventReplies(state, event.id) && selectEventChecklist(state, event.id),
  )
  const rows = [
    (hasCampout || canStartCampout) && <RowEventCampout eventId={event.id} key="campout" />,
    checklist && (
      <RowChecklist
        checklist={checklist}
        key="checklist"
        leading={<TileIcon icon={ListChecks} tone="success" />}
        title={t('checklists.eventTitle')}
      />
    ),
    ...options.map(
      ({ icon, label, onPress, summary, tone }) =>
        summary && (
          <RowItem
            key={label}
            {...summary}
            leading={<TileIcon icon={icon} tone={tone} />}
            onPress={onPress}
          />
        ),
    ),
    additions.length > 0 && (
      <RowItem
        key="add"
        leading={<TileIcon icon={Plus} />}
        onPress={() => showActions(t('events.add.label'), additions)}
        title={t('events.add.button')}
        titleColor="primary"
        trailing={null}
      />
    ),
  ]
  return rows.some(Boolean) ? <CardRows>{rows}</CardRows> : null
}
