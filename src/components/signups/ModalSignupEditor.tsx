import Check from 'lucide-react-native/icons/check'
import Trash2 from 'lucide-react-native/icons/trash-2'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import type { CalendarEvent } from '../../domain/calendar/calendarEntries'
import { addBaseEvent } from '../../domain/calendar/offsetOrigins'
import { getMaxCount } from '../../domain/records/rules'
import {
  buildSheetCreates,
  buildSheetUpdate,
  createSheetDraft,
  type SheetDraft,
} from '../../domain/responses/sheetDraft'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { deleteWithUndo, saveChanges } from '../../redux/planning/planningThunks'
import { selectEventSheets, type SheetWithClaims } from '../../redux/responses/responseSelectors'
import { useAnnouncement } from '../hooks/useAnnouncement'
import BannerError from '../kit/BannerError'
import BannerNotice from '../kit/BannerNotice'
import ButtonAction from '../kit/ButtonAction'
import ButtonLink from '../kit/ButtonLink'
import ModalForm from '../sheets/ModalForm'
import { useConfirm } from '../sheets/useConfirm'
import FormSheet from './FormSheet'

/** Without `sheet`, the form creates one, or one for each shift. */
type Props = { event: CalendarEvent; onClose: () => void; sheet?: SheetWithClaims }

export default function ModalSignupEditor(props: Props): React.ReactElement {
  const { event, onClose, sheet } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const confirm = useConfirm()
  const sheetCount = useAppSelector((state) => selectEventSheets(state, event.id).length)
  const [lastSave, setLastSave] = useState<{ key: string | undefined; message: string }>()
  const { control, formState, handleSubmit, reset, setError } = useForm({
    defaultValues: createSheetDraft(sheet),
  })
  const claimCount = sheet?.claims.length ?? 0
  useAnnouncement(lastSave?.message)

  function saveDraft(draft: SheetDraft, { isLast }: { isLast: boolean }): void {
    const changes = sheet ? [buildSheetUpdate(sheet, draft)] : buildSheetCreates(event.id, draft)
    const limit = getMaxCount('signupSheet')
    if (!sheet && sheetCount + changes.length > limit) {
      setError('root', { message: t('signups.editor.limit', { limit }) })
      return
    }
    dispatch(saveChanges(changes.map((change) => addBaseEvent(change, event))))
    if (isLast) {
      onClose()
      return
    }
    // The next sheet usually has the same times and number of spots.
    reset({ ...draft, item: '' })
    const message = t('signups.editor.added', { count: changes.length, item: draft.item.trim() })
    setLastSave({ key: changes[0]?.recordId, message })
  }

  function confirmDeletion(): Promise<boolean | undefined> {
    return confirm({
      confirmLabel: t('responses.sheet.delete'),
      icon: Trash2,
      isDestructive: true,
      message: t('responses.sheet.deleteMessage', { count: claimCount }),
      title: t('responses.sheet.deleteTitle'),
    })
  }

  async function deleteSheet(): Promise<void> {
    if (sheet && (claimCount === 0 || (await confirmDeletion()))) {
      onClose()
      dispatch(deleteWithUndo('signupSheet', [sheet], t('responses.sheet.deleted')))
    }
  }

  const footer = (
    <>
      <BannerError message={formState.errors.root?.message} />
      {lastSave && !formState.isDirty ? (
        <ButtonAction label={t('common.done')} onPress={onClose} />
      ) : (
        <ButtonAction
          label={t('common.save')}
          onPress={handleSubmit((draft) => saveDraft(draft, { isLast: true }))}
        />
      )}
      {!sheet && (
        <ButtonAction
          isCompact
          label={t('signups.editor.saveAndAdd')}
          onPress={handleSubmit((draft) => saveDraft(draft, { isLast: false }))}
          variant="plain"
        />
      )}
    </>
  )

  return (
    <ModalForm
      action={
        sheet && <ButtonLink color="danger" label={t('common.delete')} onPress={deleteSheet} />
      }
      footer={footer}
      isDirty={formState.isDirty}
      // Remounting scrolls to the top and focuses the first field for the next sheet.
      key={lastSave?.key}
      onDismiss={onClose}
      title={t(sheet ? 'responses.sheet.edit' : 'responses.sheet.newTitle')}>
      {lastSave && <BannerNotice icon={Check} message={lastSave.message} tone="success" />}
      <FormSheet claimCount={claimCount} control={control} event={event} isNew={!sheet} />
    </ModalForm>
  )
}
