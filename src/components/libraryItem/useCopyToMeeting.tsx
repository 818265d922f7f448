import { useTranslation } from 'react-i18next'

import { sortBy } from '../../domain/collections'
import { buildMeetingCopy } from '../../domain/library/copying'
import { isBlockKind, type LibraryItem } from '../../domain/library/items'
import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import { selectUnplannedEntries } from '../../redux/calendar/calendarSelectors'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { copyItemToMeeting } from '../../redux/library/libraryThunks'
import { selectUpcomingMeetings } from '../../redux/meetings/meetingSelectors'
import { toastShown } from '../../redux/toast/toastSlice'
import { useToday } from '../hooks/useToday'
import ModalMeetingPicker, { type MeetingChoice } from '../library/ModalMeetingPicker'
import { useConfirmTruncation } from '../library/useConfirmTruncation'
import { useCreateMeeting } from '../meetings/useCreateMeeting'
import { useShowSheet } from '../sheets/useShowSheet'

type CopyActions = {
  copyToChosenMeeting: () => Promise<void>
  copyToNewMeeting: (eventId?: string) => Promise<void>
}

export function useCopyToMeeting(item: LibraryItem): CopyActions {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const showSheet = useShowSheet()
  const confirmTruncation = useConfirmTruncation()
  const createMeeting = useCreateMeeting()
  const today = useToday()
  const meetings = useAppSelector((state) => selectUpcomingMeetings(state, today))
  const unplannedEntries = useAppSelector((state) => selectUnplannedEntries(state, today))

  async function copyToNewMeeting(eventId?: string): Promise<void> {
    const { blocks, isTruncated, notes } = buildMeetingCopy(item)
    if (!isTruncated || (await confirmTruncation())) {
      await createMeeting({
        blocks,
        eventId,
        keepsTitle: true,
        notes,
        title: isBlockKind(item.kind) ? '' : item.title,
      })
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
    const dates = unplannedEntries.map((entry) => ({
      ...entry,
      date: entry.startDate,
      isUnplanned: true,
    }))
    const choices = sortBy<MeetingChoice | ResolvedMeeting>(
      [...meetings, ...dates],
      ({ date }) => date,
    )
    if (choices.length === 0) {
      return copyToNewMeeting()
    }
    const choice = await showSheet<MeetingChoice | ResolvedMeeting>((close) => (
      <ModalMeetingPicker
        meetings={choices}
        onClose={close}
        onCreate={copyToNewMeeting}
        title={t('library.copy.pickerTitle')}
      />
    ))
    if (choice) {
      await ('record' in choice ? copyToMeeting(choice) : copyToNewMeeting(choice.id))
    }
  }

  return { copyToChosenMeeting, copyToNewMeeting }
}
