import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { MAX_CONTRIBUTION_LENGTH } from '../../domain/limits'
import type { FamilySheet } from '../../generated/api'
import { claimSpot } from '../../redux/responses/claimThunks'
import ModalRequestForm from '../account/ModalRequestForm'
import InputText from '../forms/InputText'
import type { CloseSheet } from '../sheets/useShowSheet'
import BannerClaimsOffline from './BannerClaimsOffline'
import TagsContributions from './TagsContributions'

type Props = { onClose: CloseSheet<boolean>; sheet: FamilySheet }

/** Asks what the user brings. Submitting it takes the spot, unless the user already holds one. */
export default function ModalContribution(props: Props): React.ReactElement {
  const { contributions, hasOwnClaim, id, item, ownContribution } = props.sheet
  const { t } = useTranslation()
  const [contribution, setContribution] = useState(ownContribution)
  return (
    <ModalRequestForm
      canSubmit
      isDirty={contribution !== ownContribution}
      onClose={props.onClose}
      request={claimSpot(id, contribution.trim())}
      submitLabel={t(hasOwnClaim ? 'common.save' : 'responses.claim.signUp')}
      title={item}>
      <BannerClaimsOffline />
      <TagsContributions contributions={contributions} />
      <InputText
        autoFocus
        hint={t('signups.contribution.hint')}
        label={t('signups.contribution.label')}
        maxLength={MAX_CONTRIBUTION_LENGTH}
        onChangeText={setContribution}
        placeholder={t('signups.contribution.placeholder')}
        returnKeyType="done"
        value={contribution}
      />
    </ModalRequestForm>
  )
}
