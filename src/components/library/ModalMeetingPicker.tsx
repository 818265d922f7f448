import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'

import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { joinDetails } from '../../domain/text'
import { useClockFormat } from '../hooks/useClockFormat'
import { useFormatDay } from '../hooks/useFormatDay'
import ButtonAction from '../kit/ButtonAction'
import RowItem from '../kit/RowItem'
import TileDate from '../kit/TileDate'
import ModalSheet from '../sheets/ModalSheet'
import type { CloseSheet } from '../sheets/useShowSheet'

export type MeetingChoice = Pick<ResolvedMeeting, 'date' | 'id' | 'startTime' | 'title'> & {
  /** True for an event without a plan. */
  isUnplanned?: boolean
}

type Props<Choice> = {
  meetings: readonly Choice[]
  onClose: CloseSheet<Choice>
  /** Adds a "New meeting" button, which closes the sheet without a result. */
  onCreate?: () => void
  title: string
}

export default function ModalMeetingPicker<Choice extends MeetingChoice>(
  props: Props<Choice>,
): React.ReactElement {
  const { meetings, onClose, onCreate, title } = props
  const { t } = useTranslation()
  const { formatTime } = useClockFormat()
  const formatDay = useFormatDay()
  return (
    <ModalSheet
      footer={
        onCreate && (
          <ButtonAction
            label={t('meetings.newMeeting')}
            onPress={() => {
              onClose()
              onCreate()
            }}
            variant="tonal"
          />
        )
      }
      hasOwnScroll
      onDismiss={onClose}
      title={title}>
      <FlatList
        contentContainerStyle={styles.list}
        data={meetings}
        renderItem={({ item: meeting }) => (
          <RowItem
            detail={joinDetails(
              formatDay(meeting.date),
              formatTime(meeting.startTime),
              meeting.isUnplanned && t('yearPlan.picker.noPlan'),
            )}
            leading={<TileDate date={meeting.date} />}
            onPress={() => onClose(meeting)}
            title={meeting.title}
          />
        )}
      />
    </ModalSheet>
  )
}

const styles = StyleSheet.create({ list: { paddingHorizontal: 6 } })
