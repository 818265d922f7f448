import Replace from 'lucide-react-native/icons/replace'
import { useMemo, useState } from 'react'
import { useForm, type UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import type { CalendarEntry } from '../../domain/calendar/calendarEntries'
import { findDefaultEntry, listDraftEntries } from '../../domain/drafts/draftEntries'
import {
  type DraftKind,
  type DraftValues,
  EVENT_FIELDS,
  type EventValues,
} from '../../domain/drafts/draftTemplates'
import { buildInviteLink } from '../../domain/packs/inviteCode'
import { convertToLocal } from '../../domain/time/localTime'
import { useServices } from '../../global/services/ServicesContext'
import { selectCalendarEntries } from '../../redux/calendar/calendarSelectors'
import { selectDraftSource } from '../../redux/drafts/draftSelectors'
import { useAppSelector, useAppStore } from '../../redux/hooks'
import { selectActiveMembership, selectPackProfile } from '../../redux/packs/packSelectors'
import { selectUser } from '../../redux/session/sessionSlice'
import { useClockFormat } from '../hooks/useClockFormat'
import { useConfirm } from '../sheets/useConfirm'
import { useShowSheet } from '../sheets/useShowSheet'
import { buildEventValues } from './eventValues'
import ModalDraftEventPicker, { type EntrySelection } from './ModalDraftEventPicker'

export type DraftForm = {
  chooseEntry: () => Promise<void>
  /** The calendar entry that filled in the form. */
  entry: CalendarEntry | undefined
  form: UseFormReturn<DraftValues>
  hasEntries: boolean
  hasInvite: boolean
}

/** A draft's form, filled in from the pack, the user and the most likely calendar entry. */
export function useDraftForm(kind: DraftKind): DraftForm {
  const { t } = useTranslation()
  const store = useAppStore()
  const clock = useClockFormat()
  const confirm = useConfirm()
  const showSheet = useShowSheet()
  const { appLinkOrigin } = useServices()
  const entries = useAppSelector(selectCalendarEntries)
  const invite = useAppSelector(selectActiveMembership)?.invite
  const profile = useAppSelector(selectPackProfile)
  const user = useAppSelector(selectUser)
  const [now] = useState(() => convertToLocal(Date.now(), profile.timeZone))
  const [entryId, setEntryId] = useState(() => findDefaultEntry(kind, entries, now)?.id)
  const candidates = useMemo(() => listDraftEntries(kind, entries, now), [entries, kind, now])
  const entry = candidates.find(({ id }) => id === entryId)
  const form = useForm<DraftValues>({
    defaultValues: {
      ...readEventValues(entry),
      highlight: '',
      inviteLink: invite ? buildInviteLink(appLinkOrigin, invite.code) : '',
      packingList: t('drafts.text.campout.defaultPackingList'),
      packNumber: profile.number,
      senderName: user?.displayName ?? '',
    },
  })
  const { dirtyFields } = form.formState

  function readEventValues(sourceEntry: CalendarEntry | undefined): EventValues {
    return buildEventValues(selectDraftSource(store.getState(), sourceEntry), clock)
  }

  async function confirmReplacement(): Promise<boolean | undefined> {
    const hasEdits = EVENT_FIELDS.some((field) => dirtyFields[field])
    return !hasEdits || confirm({ ...t('drafts.replace', { returnObjects: true }), icon: Replace })
  }

  async function chooseEntry(): Promise<void> {
    const selection = await showSheet<EntrySelection>((close) => (
      <ModalDraftEventPicker entries={candidates} onClose={close} selectedId={entryId} />
    ))
    if (selection && (await confirmReplacement())) {
      const values = readEventValues(selection.entry)
      EVENT_FIELDS.forEach((field) => form.resetField(field, { defaultValue: values[field] }))
      setEntryId(selection.entry?.id)
    }
  }

  return { chooseEntry, entry, form, hasEntries: candidates.length > 0, hasInvite: Boolean(invite) }
}
