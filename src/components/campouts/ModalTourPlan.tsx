import { useController, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { parseDrivers } from '../../domain/campouts/campout'
import { convertToOverrides, resolveTrip, type Trip, TRIP_FIELDS } from '../../domain/campouts/trip'
import {
  MAX_DRIVER_COUNT,
  MAX_LOCATION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../domain/limits'
import { buildUpdate } from '../../domain/records/changes'
import type { Campout } from '../../generated/api'
import { useAppDispatch } from '../../redux/hooks'
import { saveChanges } from '../../redux/planning/planningThunks'
import FieldText from '../forms/FieldText'
import InputText from '../forms/InputText'
import ButtonAction from '../kit/ButtonAction'
import ModalForm from '../sheets/ModalForm'
import InputTripTime from './InputTripTime'
import type { TourFieldId } from './tourFields'

const MAX_DRIVERS_TEXT_LENGTH = 3000

type Props = { campout: Campout; eventTrip: Trip; focusedFieldId: TourFieldId; onClose: () => void }

export default function ModalTourPlan(props: Props): React.ReactElement {
  const { campout, eventTrip, focusedFieldId, onClose } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const shownTrip = resolveTrip(campout, eventTrip)
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { ...campout, ...shownTrip, drivers: campout.drivers.join('\n') },
    mode: 'onChange',
  })
  const departure = useController({ control, name: 'depart', rules: { deps: 'return' } })
  const returnTime = useController({
    control,
    name: 'return',
    rules: {
      validate: (value, { depart }) => value >= depart || t('campouts.tour.returnBeforeDeparture'),
    },
  })
  const drivers = useController({ control, name: 'drivers', rules: { validate: validateDrivers } })

  function validateDrivers(text: string): string | true {
    const names = parseDrivers(text)
    if (names.length > MAX_DRIVER_COUNT) {
      return t('campouts.tour.tooManyDrivers', { limit: MAX_DRIVER_COUNT })
    }
    const isValid = names.every((driver) => driver.length <= MAX_NAME_LENGTH)
    return isValid || t('campouts.tour.driverTooLong', { limit: MAX_NAME_LENGTH })
  }

  const submitForm = handleSubmit((values) => {
    const trip = { ...values, destination: values.destination.trim() }
    const changedFields = TRIP_FIELDS.filter((field) => trip[field] !== shownTrip[field])
    const update = buildUpdate('campout', campout, {
      ...convertToOverrides(trip, changedFields, eventTrip),
      drivers: parseDrivers(values.drivers),
      emergencyContactRole: values.emergencyContactRole.trim(),
    })
    dispatch(saveChanges([update]))
    onClose()
  })

  return (
    <ModalForm
      footer={<ButtonAction label={t('common.save')} onPress={submitForm} />}
      isDirty={formState.isDirty}
      onDismiss={onClose}
      title={t('campouts.tabs.tour')}>
      <FieldText
        autoCapitalize="words"
        autoFocus={focusedFieldId === 'destination'}
        control={control}
        hint={t('campouts.tour.destinationHint')}
        label={t('campouts.tour.destination')}
        maxLength={MAX_LOCATION_LENGTH}
        name="destination"
        returnKeyType="done"
      />
      <InputTripTime
        kind="departure"
        onChange={departure.field.onChange}
        value={departure.field.value}
      />
      <InputTripTime
        error={returnTime.fieldState.error?.message}
        kind="return"
        onChange={returnTime.field.onChange}
        value={returnTime.field.value}
      />
      <InputText
        autoCapitalize="words"
        autoFocus={focusedFieldId === 'drivers'}
        error={drivers.fieldState.error?.message}
        hint={t('campouts.tour.driversHint')}
        label={t('campouts.tour.drivers')}
        maxLength={MAX_DRIVERS_TEXT_LENGTH}
        multiline
        onChangeText={drivers.field.onChange}
        ref={drivers.field.ref}
        value={drivers.field.value}
      />
      <FieldText
        autoFocus={focusedFieldId === 'emergencyContact'}
        control={control}
        hint={t('campouts.tour.emergencyContactHint')}
        label={t('campouts.tour.emergencyContactRole')}
        maxLength={MAX_TITLE_LENGTH}
        name="emergencyContactRole"
        placeholder={t('campouts.tour.emergencyContactPlaceholder')}
        returnKeyType="done"
      />
    </ModalForm>
  )
}
