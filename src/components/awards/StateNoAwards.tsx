import type { LucideIcon } from 'lucide-react-native'
import Award from 'lucide-react-native/icons/award'
import { useTranslation } from 'react-i18next'

import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { addDueAwardsWithUndo } from '../../redux/awards/earnedAwardThunks'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectDueAwards } from '../../redux/progress/progressSelectors'
import ButtonAction from '../kit/ButtonAction'
import StateMessage from '../kit/StateMessage'

type AwardAction = { icon: LucideIcon; label: string; onPress: () => void }

type Props = Record<'addAction' | 'importAction' | 'pasteAction', AwardAction> & {
  meeting: ResolvedMeeting
}

/** The main action adds the earned awards that no meeting has or, if there are none, imports. */
export default function StateNoAwards(props: Props): React.ReactElement {
  const { addAction, importAction, meeting, pasteAction } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const dueCount = useAppSelector((state) => selectDueAwards(state, meeting).length)
  return (
    <StateMessage
      icon={Award}
      isCompact
      message={t('awards.empty.message')}
      title={t('awards.empty.title')}
      tone="purple">
      {dueCount > 0 && (
        <ButtonAction
          icon={Award}
          label={t('awards.due.action', { count: dueCount })}
          onPress={() => dispatch(addDueAwardsWithUndo(meeting))}
        />
      )}
      <ButtonAction {...importAction} variant={dueCount > 0 ? 'tonal' : 'primary'} />
      <ButtonAction {...addAction} variant="tonal" />
      <ButtonAction {...pasteAction} variant="plain" />
    </StateMessage>
  )
}
