import { useTranslation } from 'react-i18next'

import { buildMeetingCopy } from '../../domain/library/copying'
import { isBlockKind, type LibraryItem } from '../../domain/library/items'
import { isUpcomingMeeting, type ResolvedMeeting } from '../../domain/meetings/meeting'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { copyItemToMeeting } from '../../redux/library/libraryThunks'
import { selectMeetings } from '../../redux/meetings/meetingSelectors'
import { toastShown } from '../../redux/toast/toastSlice'
import { useToday } from '../hooks/useToday'
import { useCreateMeeting } from '../meetings/useCreateMeeting'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalMeetingPicker from './ModalMeetingPicker'
import { useConfirmTruncation } from './useConfirmTruncation'

type CopyActions = {
  copyToChosenMeeting: () => Promise<void>
  copyToNewMeeting: () => Promise<void>
}

export function useCopyToMeeting(item: LibraryItem): CopyActions {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const showSheet = useShowSheet()
  const confirmTruncation = useConfirmTruncation()
  const createMeeting = useCreateMeeting()
  const today = useToday()
  const allMeetings = useAppSelector(selectMeetings)

  async function copyToNewMeeting(): Promise<void> {
    const { blocks, isTruncated, notes } = buildMeetingCopy(item)
    if (!isTruncated || (await confirmTruncation())) {
      await createMeeting({ blocks, notes, title: isBlockKind(item.kind) ? '' : item.title })
    }
  }

  async function copyToMeeting({ id, notes, title }: ResolvedMeeting): Promise<void> {
    const isAccepted = !buildMeetingCopy(item, notes).isTruncated || (await confirmTruncation())
    if (isAccepted && dispatch(copyItemToMeeting(item, id))) {
      const messageKey = item.kind === 'runbook' ? 'addedToNotes' : 'added'
      dispatch(toastShown(t(`library.copy.${messageKey}`, { title })))
    }
  }

  async function copyToChosenMeeting(): Promise<void> {
    const meetings = allMeetings.filter((meeting) => isUpcomingMeeting(meeting, today))
    if (meetings.length === 0) {
      return copyToNewMeeting()
    }
    const meeting = await showSheet<ResolvedMeeting>((close) => (
      <ModalMeetingPicker
        meetings={meetings}
        onClose={close}
        onCreate={copyToNewMeeting}
        title={t('library.copy.pickerTitle')}
      />
    ))
    if (meeting) {
      await copyToMeeting(meeting)
    }
  }

  return { copyToChosenMeeting, copyToNewMeeting }
}
