import Trash2 from 'lucide-react-native/icons/trash-2'
import { Controller, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { v4 as createUuid } from 'uuid'

import { MAX_SHEET_CAP, MAX_TITLE_LENGTH, MIN_SHEET_CAP } from '../../domain/limits'
import { buildCreate, buildUpdate } from '../../domain/records/changes'
import { findCapError } from '../../domain/responses/sheets'
import { useAppDispatch } from '../../redux/hooks'
import { deleteWithUndo, saveChanges } from '../../redux/planning/planningThunks'
import type { SheetWithClaims } from '../../redux/responses/responseSelectors'
import FieldText from '../forms/FieldText'
import FormField from '../forms/FormField'
import InputStepper from '../forms/InputStepper'
import ButtonAction from '../kit/ButtonAction'
import ButtonLink from '../kit/ButtonLink'
import ModalForm from '../sheets/ModalForm'
import { useConfirm } from '../sheets/useConfirm'

const DEFAULT_CAP = 2

/** Without `sheet`, the form creates one. */
type Props = { eventId: string; onClose: () => void; sheet?: SheetWithClaims }

export default function ModalSignupEditor(props: Props): React.ReactElement {
  const { eventId, onClose, sheet } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const confirm = useConfirm()
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { cap: sheet?.cap ?? DEFAULT_CAP, item: sheet?.item ?? '' },
  })
  const claimCount = sheet?.claims.length ?? 0

  const saveSheet = handleSubmit(({ cap, item }) => {
    const values = { cap, item: item.trim() }
    const change = sheet
      ? buildUpdate('signupSheet', sheet, values)
      : buildCreate('signupSheet', { ...values, eventId, id: createUuid() })
    dispatch(saveChanges([change]))
    onClose()
  })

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

  function validateCap(cap: number): string | undefined {
    const error = findCapError(cap, claimCount)
    const limits = { claimCount, max: MAX_SHEET_CAP, min: MIN_SHEET_CAP }
    return error && t(`responses.sheet.errors.${error}`, limits)
  }

  return (
    <ModalForm
      action={
        sheet && <ButtonLink color="danger" label={t('common.delete')} onPress={deleteSheet} />
      }
      footer={<ButtonAction label={t('common.save')} onPress={saveSheet} />}
      isDirty={formState.isDirty}
      onDismiss={onClose}
      title={t(sheet ? 'responses.sheet.edit' : 'responses.sheet.newTitle')}>
      <FieldText
        autoFocus={!sheet}
        control={control}
        label={t('responses.sheet.item')}
        maxLength={MAX_TITLE_LENGTH}
        name="item"
        placeholder={t('responses.sheet.itemPlaceholder')}
        requiredMessage={t('responses.sheet.itemRequired')}
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="cap"
        render={({ field, fieldState }) => (
          <FormField error={fieldState.error?.message} label={t('responses.sheet.cap')}>
            <InputStepper
              isInvalid={fieldState.invalid}
              label={t('responses.sheet.cap')}
              max={MAX_SHEET_CAP}
              min={Math.max(MIN_SHEET_CAP, claimCount)}
              onChange={field.onChange}
              value={field.value}
            />
          </FormField>
        )}
        rules={{ validate: validateCap }}
      />
    </ModalForm>
  )
}
