import { StackActions, useNavigation } from '@react-navigation/native'
import Blocks from 'lucide-react-native/icons/blocks'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import ReorderableList from 'react-native-reorderable-list'

import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { calculateEndTime } from '../../domain/meetings/schedule'
import { useServices } from '../../global/services/ServicesContext'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectIsWholeEvent } from '../../redux/meetings/meetingSelectors'
import { moveBlock } from '../../redux/meetings/meetingThunks'
import { useReorderGesture } from '../hooks/useReorderGesture'
import ButtonAction from '../kit/ButtonAction'
import ButtonLink from '../kit/ButtonLink'
import SectionTitle from '../kit/SectionTitle'
import StateMessage from '../kit/StateMessage'
import { useScreenContentStyle } from '../kit/useScreenContentStyle'
import RowBlock from './RowBlock'
import { useMeetingBlocks } from './useMeetingBlocks'
import { useOpenBlock } from './useOpenBlock'

/** The props of each tab of the meeting editor. The header scrolls with the tab's content. */
export type MeetingTabProps = {
  meeting: ResolvedMeeting
  renderHeader: (listTitle?: React.ReactNode) => React.ReactElement
}

export default function ListBlocks(props: MeetingTabProps): React.ReactElement {
  const { meeting, renderHeader } = props
  const { t } = useTranslation()
  const contentStyle = useScreenContentStyle()
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const { haptics } = useServices()
  const blocks = useMeetingBlocks(meeting.id)
  const { openBlock, openBlockForm } = useOpenBlock(meeting)
  const panGesture = useReorderGesture()
  const isWholeEvent = useAppSelector((state) => selectIsWholeEvent(state, meeting))

  /** The picker fills this meeting, and opens its editor again. */
  function openPicker(): void {
    navigation.dispatch(StackActions.replace('MeetingCreate', { eventId: meeting.eventId }))
  }

  function dropBlock(fromIndex: number, toIndex: number): void {
    haptics.playHaptic('dragEnd')
    dispatch(moveBlock(meeting.id, fromIndex, toIndex))
  }

  return (
    <ReorderableList
      ListEmptyComponent={
        <StateMessage
          icon={Blocks}
          isCompact
          message={t('meetings.editor.noBlocksMessage')}
          title={t('meetings.editor.noBlocksTitle')}>
          <ButtonAction
            icon={Plus}
            label={t('meetings.editor.addFirstBlock')}
            onPress={openBlockForm}
          />
          {isWholeEvent && (
            <ButtonAction
              label={t('meetings.editor.useReadyPlan')}
              onPress={openPicker}
              variant="tonal"
            />
          )}
        </StateMessage>
      }
      ListHeaderComponent={renderHeader(
        <SectionTitle
          action={
            <ButtonLink
              accessibilityLabel={t('meetings.block.addTitle')}
              icon={Plus}
              label={t('common.add')}
              onPress={openBlockForm}
            />
          }
          title={t('meetings.blockCount', { count: blocks.length })}
          variant="overline"
        />,
      )}
      contentContainerStyle={contentStyle}
      data={blocks}
      keyExtractor={({ id }) => id}
      onReorder={({ from, to }) => dropBlock(from, to)}
      // @ts-expect-error The list takes a gesture builder, whose type Gesture Handler 3 renamed.
      panGesture={panGesture}
      renderItem={({ index, item }) => (
        <RowBlock
          block={item}
          index={index}
          onPress={openBlock}
          startTime={calculateEndTime(meeting.startTime, blocks.slice(0, index))}
        />
      )}
    />
  )
}
