import isEqual from 'fast-deep-equal'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { HouseholdKey } from '../../api/households'
import { type HouseholdDens, isScoutCountValid } from '../../domain/dens/householdDens'
import { MAX_NAME_LENGTH } from '../../domain/limits'
import { isPhoneNumberValid } from '../../domain/members/phoneNumber'
import type { HouseholdInputRequest } from '../../generated/api'
import { ENUM_VALUES } from '../../generated/responseEnums'
import { selectPackDenDirectory } from '../../redux/dens/denSelectors'
import { useAppSelector } from '../../redux/hooks'
import { saveUnregisteredHousehold } from '../../redux/households/householdThunks'
import { selectIsOffline } from '../../redux/status/statusSlice'
import { sendAfterSync } from '../../redux/sync/sendAfterSync'
import ModalRequestForm from '../account/ModalRequestForm'
import FormField from '../forms/FormField'
import InputText from '../forms/InputText'
import BannerNotice from '../kit/BannerNotice'
import Chip from '../kit/Chip'
import ChipRow from '../kit/ChipRow'
import InputHouseholdDens from '../members/InputHouseholdDens'
import InputPhoneNumber from '../members/InputPhoneNumber'
import type { CloseSheet } from '../sheets/useShowSheet'

export type HouseholdValues = Omit<HouseholdInputRequest, 'dens'> & { dens: HouseholdDens }

type Props = {
  householdKey: HouseholdKey
  initialValues: HouseholdValues
  onClose: CloseSheet<boolean>
  submitLabel: string
}

export default function ModalHousehold(props: Props): React.ReactElement {
  const { householdKey, initialValues, onClose, submitLabel } = props
  const { t } = useTranslation()
  const directory = useAppSelector((state) => selectPackDenDirectory(state, householdKey.packId))
  const isOffline = useAppSelector(selectIsOffline)
  const [values, setValues] = useState(initialValues)
  const { dens, name, phoneNumber } = values
  const isDirty = !isEqual(values, initialValues)
  const isValid =
    name.trim() !== '' &&
    isPhoneNumberValid(phoneNumber) &&
    dens !== null &&
    dens.every(isScoutCountValid)
  const request = saveUnregisteredHousehold(householdKey, { ...values, dens: [...(dens ?? [])] })

  function updateValues(changes: Partial<HouseholdValues>): void {
    setValues((current) => ({ ...current, ...changes }))
  }

  return (
    <ModalRequestForm
      canSubmit={isDirty && isValid}
      isDirty={isDirty}
      onClose={onClose}
      request={sendAfterSync(householdKey.packId, request)}
      submitLabel={submitLabel}
      title={t('households.form.title')}>
      {isOffline && <BannerNotice message={t('members.offline')} />}
      <InputText
        autoCapitalize="words"
        autoComplete="off"
        hint={t('households.form.nameHint')}
        label={t('households.form.name')}
        maxLength={MAX_NAME_LENGTH}
        onChangeText={(text) => updateValues({ name: text })}
        returnKeyType="done"
        value={name}
      />
      <InputHouseholdDens
        directory={directory}
        isOwnHousehold={false}
        onChange={(chosenDens) => updateValues({ dens: chosenDens })}
        value={dens}
      />
      <FormField label={t('households.form.language')}>
        <ChipRow flexWrap>
          {ENUM_VALUES.Language.map((language) => (
            <Chip
              isSelected={language === values.language}
              key={language}
              label={t(`languages.names.${language}`)}
              onPress={() => updateValues({ language })}
            />
          ))}
        </ChipRow>
      </FormField>
      <InputPhoneNumber
        isOwnNumber={false}
        onChange={(text) => updateValues({ phoneNumber: text })}
        value={phoneNumber}
      />
    </ModalRequestForm>
  )
}
