import { useTranslation } from 'react-i18next'

import { buildEmptyContent, ITEM_KINDS } from '../../domain/library/items'
import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import type { ItemKind } from '../../generated/api'
import { useAppSelector } from '../../redux/hooks'
import { selectMeetings } from '../../redux/meetings/meetingSelectors'
import type { SheetAction } from '../sheets/ModalActions'
import { useShowActions } from '../sheets/useShowActions'
import { useShowSheet } from '../sheets/useShowSheet'
import { getItemStyle } from './itemDisplay'
import ModalMeetingPicker from './ModalMeetingPicker'
import { useItemAuthoring } from './useItemAuthoring'

/** Returns a function that opens the menu of the kinds of item to write. */
export function useNewItemMenu(): () => void {
  const { t } = useTranslation()
  const showActions = useShowActions()
  const showSheet = useShowSheet()
  const { createItem, shareMeeting } = useItemAuthoring()
  const meetings = useAppSelector(selectMeetings)

  async function shareChosenMeeting(): Promise<void> {
    const meeting = await showSheet<ResolvedMeeting>((close) => (
      <ModalMeetingPicker
        meetings={[...meetings].reverse()}
        onClose={close}
        title={t('library.share.pickerTitle')}
      />
    ))
    if (meeting) {
      await shareMeeting(meeting)
    }
  }

  function buildAction(kind: ItemKind): SheetAction {
    const content = buildEmptyContent(kind)
    return {
      ...getItemStyle(content),
      detail: t(`library.new.${kind}`),
      isDisabled: kind === 'plan' && meetings.length === 0,
      label: t(`library.kinds.${kind}`),
      onPress: kind === 'plan' ? shareChosenMeeting : () => createItem(content),
    }
  }

  return () => showActions(t('library.new.title'), ITEM_KINDS.map(buildAction))
}
