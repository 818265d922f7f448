import { useNavigation } from '@react-navigation/native'
import Award from 'lucide-react-native/icons/award'
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste'
import FileUp from 'lucide-react-native/icons/file-up'
import Plus from 'lucide-react-native/icons/plus'
import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'

import type { AwardItem } from '../../generated/api'
import { selectMeetingAwards } from '../../redux/awards/awardSelectors'
import { addDueAwardsWithUndo } from '../../redux/awards/earnedAwardThunks'
import { useAppDispatch, useAppSelector, useAppStore } from '../../redux/hooks'
import { selectDueAwards } from '../../redux/progress/progressSelectors'
import { useLoadSheet } from '../csv/useLoadSheet'
import ButtonLink from '../kit/ButtonLink'
import Row from '../kit/Row'
import type { MeetingTabProps } from '../meetings/ListBlocks'
import { useShowActions } from '../sheets/useShowActions'
import { useShowSheet } from '../sheets/useShowSheet'
import BarAwardProgress from './BarAwardProgress'
import ListAwards from './ListAwards'
import ModalAward from './ModalAward'
import StateNoAwards from './StateNoAwards'

/** The Awards tab of the meeting editor. */
export default function MeetingAwards(props: MeetingTabProps): React.ReactElement {
  const { meeting, renderHeader } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const store = useAppStore()
  const navigation = useNavigation()
  const showActions = useShowActions()
  const showSheet = useShowSheet()
  const count = useAppSelector((state) => selectMeetingAwards(state, meeting.id).length)
  const { pasteCells, pickFile } = useLoadSheet('awards', ({ sheet }) =>
    navigation.navigate('AwardImport', { meetingId: meeting.id, sheet }),
  )
  const editAward = useCallback(
    (item: AwardItem) => showSheet((close) => <ModalAward item={item} onClose={close} />),
    [showSheet],
  )

  const importAction = { icon: FileUp, label: t('awards.import.action'), onPress: pickFile }
  const pasteAction = { icon: ClipboardPaste, label: t('awards.paste.title'), onPress: pasteCells }
  const addAction = {
    icon: Plus,
    label: t('awards.add.title'),
    onPress: () => navigation.navigate('AwardCreate', { meetingId: meeting.id }),
  }

  function showAddMenu(): void {
    // Read on demand, so that checking an award does not derive every den's progress.
    const dueCount = selectDueAwards(store.getState(), meeting).length
    const dueAction = {
      detail: t('awards.due.detail'),
      icon: Award,
      label: t('awards.due.action', { count: dueCount }),
      onPress: () => dispatch(addDueAwardsWithUndo(meeting)),
    }
    showActions(t('awards.addAwards'), [
      ...(dueCount > 0 ? [dueAction] : []),
      { ...addAction, detail: t('awards.add.detail') },
      { ...importAction, detail: t('awards.import.detail') },
      { ...pasteAction, detail: t('awards.paste.detail') },
    ])
  }

  return (
    <ListAwards
      emptyState={
        <StateNoAwards
          addAction={addAction}
          importAction={importAction}
          meeting={meeting}
          pasteAction={pasteAction}
        />
      }
      header={renderHeader(
        count > 0 && (
          <Row gap={16}>
            <BarAwardProgress meetingId={meeting.id} />
            <ButtonLink
              accessibilityLabel={t('awards.addAwards')}
              icon={Plus}
              label={t('common.add')}
              onPress={showAddMenu}
            />
          </Row>
        ),
      )}
      meetingId={meeting.id}
      onEdit={editAward}
    />
  )
}
