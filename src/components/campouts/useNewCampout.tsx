import CalendarIcon from 'lucide-react-native/icons/calendar'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import { useTranslation } from 'react-i18next'

import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import { sortBy } from '../../domain/collections'
import { useShowActions } from '../sheets/useShowActions'
import { type RenderSheet, useShowSheet } from '../sheets/useShowSheet'
import ModalCampoutCreate from './ModalCampoutCreate'
import ModalEntryPicker from './ModalEntryPicker'
import { useOpenCampout } from './useOpenCampout'

/** Returns a function that starts a campout for one of `unplannedEntries` or for a new event. */
export function useNewCampout(unplannedEntries: readonly CalendarEntry[]): () => void {
  const { t } = useTranslation()
  const showActions = useShowActions()
  const showSheet = useShowSheet()
  const openCampout = useOpenCampout()

  async function openCampoutFromSheet(renderSheet: RenderSheet<string>): Promise<void> {
    const eventId = await showSheet(renderSheet)
    if (eventId) {
      openCampout(eventId)
    }
  }

  function createEvent(): void {
    openCampoutFromSheet((close) => <ModalCampoutCreate onClose={close} />)
  }

  function pickEvent(): void {
    const entries = sortBy(unplannedEntries, ({ type }) => Number(type !== 'campout'))
    openCampoutFromSheet((close) => (
      <ModalEntryPicker entries={entries} onClose={close} title={t('campouts.create.pickEvent')} />
    ))
  }

  function showMenu(): void {
    showActions(t('campouts.create.title'), [
      {
        detail: t('campouts.create.existingDetail'),
        icon: CalendarIcon,
        label: t('campouts.create.existing'),
        onPress: pickEvent,
      },
      {
        detail: t('campouts.create.newDetail'),
        icon: CalendarPlus,
        label: t('calendar.editor.newTitle'),
        onPress: createEvent,
      },
    ])
  }

  return unplannedEntries.length > 0 ? showMenu : createEvent
}
