import Blocks from 'lucide-react-native/icons/blocks'
import Plus from 'lucide-react-native/icons/plus'
import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import ReorderableList from 'react-native-reorderable-list'

import { calculateEndTime } from '../../domain/meetings/schedule'
import type { Block, Meeting } from '../../generated/api'
import { useAppDispatch } from '../../redux/hooks'
import { moveBlock } from '../../redux/meetings/meetingThunks'
import ButtonAction from '../kit/ButtonAction'
import { layoutStyles } from '../kit/layoutStyles'
import StateMessage from '../kit/StateMessage'
import { useShowSheet } from '../sheets/useShowSheet'
import ButtonAddRow from './ButtonAddRow'
import ModalBlock from './ModalBlock'
import RowBlock from './RowBlock'
import { useMeetingBlocks } from './useMeetingBlocks'

/** The props of each tab of the meeting editor. The header scrolls with the tab's content. */
export type MeetingTabProps = {
  meeting: Meeting
  renderHeader: (action?: React.ReactNode) => React.ReactElement
}

export default function ListBlocks(props: MeetingTabProps): React.ReactElement {
  const { meeting, renderHeader } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const showSheet = useShowSheet()
  const blocks = useMeetingBlocks(meeting.id)
  const openBlockSheet = useCallback(
    (block?: Block) =>
      showSheet((close) => <ModalBlock block={block} meeting={meeting} onClose={close} />),
    [meeting, showSheet],
  )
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
            onPress={openBlockSheet}
          />
        </StateMessage>
      }
      ListHeaderComponent={renderHeader(
        <ButtonAddRow accessibilityLabel={t('meetings.block.addTitle')} onPress={openBlockSheet} />,
      )}
      contentContainerStyle={layoutStyles.screenContent}
      data={blocks}
      keyExtractor={({ id }) => id}
      onReorder={({ from, to }) => dispatch(moveBlock(meeting.id, from, to))}
      renderItem={({ index, item }) => (
        <RowBlock
          block={item}
          index={index}
          onPress={openBlockSheet}
          startTime={calculateEndTime(meeting.startTime, blocks.slice(0, index))}
        />
      )}
    />
  )
}
