import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { isPhoneNumberValid } from '../../domain/members/phoneNumber'
import type { Membership } from '../../generated/api'
import { updateOwnPhoneNumber } from '../../redux/memberships/packThunks'
import ModalRequestForm from '../account/ModalRequestForm'
import type { CloseSheet } from '../sheets/useShowSheet'
import InputPhoneNumber from './InputPhoneNumber'

type Props = { membership: Membership; onClose: CloseSheet<boolean> }

export default function ModalPhoneNumber(props: Props): React.ReactElement {
  const { membership, onClose } = props
  const { t } = useTranslation()
  const [phoneNumber, setPhoneNumber] = useState(membership.phoneNumber)
  const isDirty = phoneNumber !== membership.phoneNumber
  return (
    <ModalRequestForm
      canSubmit={isDirty && isPhoneNumberValid(phoneNumber)}
      isDirty={isDirty}
      onClose={onClose}
      request={updateOwnPhoneNumber(membership.pack.id, phoneNumber)}
      submitLabel={t('common.save')}
      title={t('members.phone.title')}>
      <InputPhoneNumber isOwnNumber onChange={setPhoneNumber} value={phoneNumber} />
    </ModalRequestForm>
  )
}
