import Clock from 'lucide-react-native/icons/clock'
import X from 'lucide-react-native/icons/x'
import { type Control, useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'

import type { EventTimes } from '../../domain/calendar/eventTimes'
import { MAX_SHEET_CAP, MAX_TITLE_LENGTH, MIN_SHEET_CAP } from '../../domain/limits'
import { listDraftShifts, type SheetDraft } from '../../domain/responses/sheetDraft'
import { findCapError } from '../../domain/responses/sheets'
import { getDefaultShiftOffsets, isShiftInRange } from '../../domain/responses/shifts'
import { useAppSelector } from '../../redux/hooks'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import FieldText from '../forms/FieldText'
import FormField from '../forms/FormField'
import InputStepper from '../forms/InputStepper'
import AppText from '../kit/AppText'
import ButtonLink from '../kit/ButtonLink'
import RowSwitch from '../kit/RowSwitch'
import { sheetStyles } from '../sheets/ModalActions'
import InputShiftSplit from './InputShiftSplit'
import InputShiftTimes from './InputShiftTimes'

type Props = { claimCount: number; control: Control<SheetDraft>; event: EventTimes; isNew: boolean }

export default function FormSheet(props: Props): React.ReactElement {
  const { claimCount, control, event, isNew } = props
  const { t } = useTranslation()
  const timeZone = useAppSelector(selectTimeZone)
  const cap = useController({ control, name: 'cap', rules: { validate: validateCap } })
  const asksContribution = useController({ control, name: 'asksContribution' }).field
  const splitMinutes = useController({ control, name: 'splitMinutes' }).field
  const { onChange: setOffsets, value: offsets } = useController({
    control,
    name: 'offsets',
    rules: { validate: (value) => value === null || isShiftInRange(value) },
  }).field
  const isSplit = listDraftShifts({ offsets, splitMinutes: splitMinutes.value }).length > 1
  const capLabel = t(isSplit ? 'signups.editor.capPerShift' : 'responses.sheet.cap')

  function validateCap(value: number): string | undefined {
    const error = findCapError(value, claimCount)
    const limits = { claimCount, max: MAX_SHEET_CAP, min: MIN_SHEET_CAP }
    return error && t(`responses.sheet.errors.${error}`, limits)
  }

  function addTime(): void {
    Keyboard.dismiss()
    setOffsets(getDefaultShiftOffsets(event, timeZone))
  }

  return (
    <>
      <FieldText
        autoFocus={isNew}
        control={control}
        label={t('responses.sheet.item')}
        maxLength={MAX_TITLE_LENGTH}
        name="item"
        placeholder={t('responses.sheet.itemPlaceholder')}
        requiredMessage={t('responses.sheet.itemRequired')}
        returnKeyType="done"
      />
      <FormField error={cap.fieldState.error?.message} label={capLabel}>
        <InputStepper
          isInvalid={cap.fieldState.invalid}
          label={capLabel}
          max={MAX_SHEET_CAP}
          min={Math.max(MIN_SHEET_CAP, claimCount)}
          onChange={cap.field.onChange}
          value={cap.field.value}
        />
      </FormField>
      {offsets && <InputShiftTimes event={event} onChange={setOffsets} value={offsets} />}
      {offsets && isNew && (
        <InputShiftSplit
          event={event}
          offsets={offsets}
          onChange={splitMinutes.onChange}
          value={splitMinutes.value}
        />
      )}
      {offsets && claimCount > 0 && (
        <AppText color="textMuted" variant="detail">
          {t('signups.shift.moveHint')}
        </AppText>
      )}
      <View>
        {offsets ? (
          <ButtonLink icon={X} label={t('signups.shift.remove')} onPress={() => setOffsets(null)} />
        ) : (
          <ButtonLink
            icon={Clock}
            label={t(isNew ? 'signups.shift.add' : 'signups.shift.addTime')}
            onPress={addTime}
          />
        )}
        <View style={sheetStyles.rows}>
          <RowSwitch
            detail={t('signups.contribution.switchDetail')}
            isOn={asksContribution.value}
            onChange={asksContribution.onChange}
            title={t('signups.contribution.switchTitle')}
          />
        </View>
      </View>
    </>
  )
}
