import isEqual from 'fast-deep-equal'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { isScoutCountValid } from '../../domain/dens/householdDens'
import type { HouseholdDen } from '../../generated/api'
import { selectPackDenDirectory } from '../../redux/dens/denSelectors'
import { useAppSelector } from '../../redux/hooks'
import { updateHouseholdDens } from '../../redux/members/memberThunks'
import { updateOwnDens } from '../../redux/memberships/packThunks'
import { sendAfterSync } from '../../redux/sync/sendAfterSync'
import ModalRequestForm from '../account/ModalRequestForm'
import type { CloseSheet } from '../sheets/useShowSheet'
import InputHouseholdDens from './InputHouseholdDens'

type Props = {
  initialDens: HouseholdDen[] | null
  /** The member whose household a leader edits. Defaults to the user. */
  memberId?: string
  onClose: CloseSheet<boolean>
  packId: string
}

export default function ModalHouseholdDens(props: Props): React.ReactElement {
  const { initialDens, memberId, onClose, packId } = props
  const { t } = useTranslation()
  const directory = useAppSelector((state) => selectPackDenDirectory(state, packId))
  const [dens, setDens] = useState(initialDens)
  const chosenDens = dens ?? []
  const isDirty = !isEqual(dens, initialDens)
  const request = memberId
    ? updateHouseholdDens({ packId, memberId }, chosenDens)
    : updateOwnDens(packId, chosenDens)
  return (
    <ModalRequestForm
      canSubmit={isDirty && chosenDens.every(isScoutCountValid)}
      isDirty={isDirty}
      onClose={onClose}
      request={sendAfterSync(packId, request)}
      submitLabel={t('common.save')}
      title={t(memberId ? 'members.dens.familyTitle' : 'members.dens.title')}>
      <InputHouseholdDens
        directory={directory}
        isOwnHousehold={!memberId}
        onChange={setDens}
        value={dens}
      />
    </ModalRequestForm>
  )
}
