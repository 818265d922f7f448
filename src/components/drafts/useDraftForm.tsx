import isDeepEqual from 'fast-deep-equal'
import Replace from 'lucide-react-native/icons/replace'
import { useMemo, useState } from 'react'
import { useForm, type UseFormReturn } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { type CalendarEntry, filterEntries } from '../../domain/calendar/calendarEntries'
import { type DatedDen, listActiveDens } from '../../domain/dens/denDirectory'
import { findDefaultEntry, listDraftEntries } from '../../domain/drafts/draftEntries'
import {
  type DraftKind,
  type DraftValues,
  EVENT_FIELDS,
  WEEK_FIELDS,
} from '../../domain/drafts/draftTemplates'
import type { DocumentLanguages } from '../../domain/languages/languages'
import { buildInviteLink } from '../../domain/packs/inviteCode'
import { convertToLocal } from '../../domain/time/localTime'
import { useServices } from '../../global/services/ServicesContext'
import { runInLanguage } from '../../global/translations/i18n'
import { selectCalendarEntries } from '../../redux/calendar/calendarSelectors'
import { selectDenDirectory, selectLedDenIds } from '../../redux/dens/denSelectors'
import {
  selectDraftSource,
  selectOpenJobs,
  selectWeekSource,
} from '../../redux/drafts/draftSelectors'
import { useAppSelector, useAppStore } from '../../redux/hooks'
import { selectActiveMembership, selectPackProfile } from '../../redux/packs/packSelectors'
import { selectUser } from '../../redux/session/sessionSlice'
import type { RootState } from '../../redux/types'
import { formatDen } from '../dens/denDisplay'
import { useClockFormat } from '../hooks/useClockFormat'
import { useConfirm } from '../sheets/useConfirm'
import { useShowSheet } from '../sheets/useShowSheet'
import type { DraftVersion } from './draftText'
import { buildEventValues } from './eventValues'
import ModalDraftEventPicker, { type EntrySelection } from './ModalDraftEventPicker'
import { formatWeekAgenda } from './weekText'

export type DraftForm = {
  chooseDen: (denId: string | undefined) => Promise<void>
  chooseEntry: () => Promise<void>
  /** The dens that the draft is about. Empty for the whole pack. */
  denIds: readonly string[]
  /** The choices for `chooseDen`. */
  dens: DatedDen[]
  /** The calendar entry that filled in the form. */
  entry: CalendarEntry | undefined
  form: UseFormReturn<DraftValues>
  hasEntries: boolean
  hasInvite: boolean
  /** The form shows the first language. A field that the user edited is used in every language. */
  listVersions: (formValues: DraftValues) => DraftVersion[]
}

/** A draft's form, filled in from the pack and its calendar. A field follows them until edited. */
export function useDraftForm(kind: DraftKind, languages: DocumentLanguages): DraftForm {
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
  const dens = listActiveDens(useAppSelector(selectDenDirectory), now.date)
  const ledDenIds = useAppSelector((state) => selectLedDenIds(state, now.date))
  const [denId, setDenId] = useState(ledDenIds.length === 1 ? ledDenIds[0] : undefined)
  const [entryId, setEntryId] = useState(findDefaultEntryId)
  const candidates = useMemo(() => listDraftEntries(kind, entries, now), [entries, kind, now])
  const isWeek = kind === 'week'
  const den = dens.find(({ id }) => isWeek && id === denId)
  const entry = candidates.find(({ id }) => !isWeek && id === entryId)
  const packValues = {
    highlight: '',
    inviteLink: invite ? buildInviteLink(appLinkOrigin, invite.code) : '',
    packNumber: profile.number,
    senderName: user?.displayName ?? '',
  }
  const defaultVersions = useAppSelector(
    (state) =>
      languages.map((language) => ({
        language,
        values: runInLanguage(language, () => buildValues(state)),
      })),
    isDeepEqual,
  )
  const form = useForm<DraftValues>({
    resetOptions: { keepDirty: true, keepDirtyValues: true },
    values: defaultVersions[0]?.values,
  })
  const { dirtyFields } = form.formState

  function buildValues(state: RootState): DraftValues {
    return {
      ...packValues,
      ...buildEventValues(entry && selectDraftSource(state, entry), clock),
      agenda: isWeek
        ? formatWeekAgenda(selectWeekSource(state, den?.id, now), clock, languages.length)
        : '',
      denName: den ? formatDen(den) : '',
    }
  }

  function listVersions(formValues: DraftValues): DraftVersion[] {
    const edits = Object.entries(formValues).filter(
      ([field]) => dirtyFields[field as keyof DraftValues],
    )
    return defaultVersions.map(({ language, values }) => ({
      language,
      values: { ...values, ...Object.fromEntries(edits) },
    }))
  }

  function findDefaultEntryId(): string | undefined {
    const ownEntries = filterEntries(entries, { denIds: ledDenIds, types: [] })
    const hasOpenJobs = (id: string): boolean => selectOpenJobs(store.getState(), id).length > 0
    return findDefaultEntry(kind, ownEntries, now, hasOpenJobs)?.id
  }

  /** Resolves to false if the user keeps what they entered about the event or den. */
  async function discardEdits(): Promise<boolean> {
    const editedFields = [...EVENT_FIELDS, ...WEEK_FIELDS].filter((field) => dirtyFields[field])
    const question = { ...t('drafts.replace', { returnObjects: true }), icon: Replace }
    if (editedFields.length > 0 && !(await confirm(question))) {
      return false
    }
    editedFields.forEach((field) => form.resetField(field))
    return true
  }

  async function chooseDen(chosenDenId: string | undefined): Promise<void> {
    if (chosenDenId !== den?.id && (await discardEdits())) {
      setDenId(chosenDenId)
    }
  }

  async function chooseEntry(): Promise<void> {
    const selection = await showSheet<EntrySelection>((close) => (
      <ModalDraftEventPicker entries={candidates} onClose={close} selectedId={entryId} />
    ))
    if (selection && (await discardEdits())) {
      setEntryId(selection.entry?.id)
    }
  }

  return {
    chooseDen,
    chooseEntry,
    denIds: den ? [den.id] : (entry?.denIds ?? []),
    dens,
    entry,
    form,
    hasEntries: candidates.length > 0,
    hasInvite: Boolean(invite),
    listVersions,
  }
}
