import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { MAX_NOTES_LENGTH } from '../../domain/limits'
import { buildUpdate } from '../../domain/records/changes'
import { useAppDispatch } from '../../redux/hooks'
import { saveChanges } from '../../redux/planning/planningThunks'
import InputText from '../forms/InputText'
import ScreenScroll from '../layout/ScreenScroll'
import type { MeetingTabProps } from './ListBlocks'

export default function MeetingNotes(props: MeetingTabProps): React.ReactElement {
  const { meeting, renderHeader } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  return (
    <ScreenScroll keyboardDismissMode="interactive">
      {renderHeader()}
      <InputText
        hint={t('meetings.editor.notesHint')}
        isLeadersOnly
        label={t('meetings.editor.meetingNotes')}
        maxLength={MAX_NOTES_LENGTH}
        multiline
        onChangeText={(notes) =>
          dispatch(saveChanges([buildUpdate('meeting', meeting.record, { notes })]))
        }
        placeholder={t('meetings.editor.notesPlaceholder')}
        style={styles.input}
        value={meeting.notes}
      />
    </ScreenScroll>
  )
}

const styles = StyleSheet.create({ input: { minHeight: 240 } })
