import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { v4 as createUuid } from 'uuid'

import { MAX_CONTRIBUTION_LENGTH, MAX_NAME_LENGTH } from '../../domain/limits'
import { matchesQuery } from '../../domain/text'
import { useAppSelector } from '../../redux/hooks'
import { writeInHelper } from '../../redux/responses/claimThunks'
import { selectPackResponses, type SheetWithClaims } from '../../redux/responses/responseSelectors'
import ModalRequestForm from '../account/ModalRequestForm'
import FormField from '../forms/FormField'
import InputText from '../forms/InputText'
import Chip from '../kit/Chip'
import ChipRow from '../kit/ChipRow'
import type { CloseSheet } from '../sheets/useShowSheet'
import BannerClaimsOffline from './BannerClaimsOffline'

const MAX_SUGGESTION_COUNT = 12

/** `householdId` is set for a family without the app. */
type Helper = { householdId?: string; name: string }

type Props = { onClose: CloseSheet<boolean>; sheet: SheetWithClaims }

export default function ModalWriteIn(props: Props): React.ReactElement {
  const { onClose, sheet } = props
  const { t } = useTranslation()
  const households = useAppSelector(selectPackResponses)?.households ?? []
  // A retry after a lost response sends the same id, and so takes no second spot.
  const [id] = useState(() => createUuid())
  const [{ householdId, name }, setHelper] = useState<Helper>({ name: '' })
  const [contribution, setContribution] = useState('')
  const suggestions = households
    .flatMap(({ id: candidateId, profile }) =>
      profile ? [{ householdId: candidateId, name: profile.name }] : [],
    )
    .filter((helper) => sheet.claims.every((claim) => claim.householdId !== helper.householdId))
    .filter((helper) => matchesQuery(helper.name, name))
    .slice(0, MAX_SUGGESTION_COUNT)
  const helperInput = householdId ? { householdId } : { helperName: name.trim() }

  return (
    <ModalRequestForm
      canSubmit={name.trim() !== ''}
      isDirty={name !== '' || contribution !== ''}
      onClose={onClose}
      request={writeInHelper(sheet.id, { ...helperInput, contribution: contribution.trim(), id })}
      submitLabel={t('signups.writeIn.submit')}
      title={t('signups.writeIn.title')}>
      <BannerClaimsOffline />
      <InputText
        autoCapitalize="words"
        hint={t('signups.writeIn.nameHint')}
        label={t('signups.writeIn.name')}
        maxLength={MAX_NAME_LENGTH}
        onChangeText={(text) => setHelper({ name: text })}
        returnKeyType="done"
        value={name}
      />
      {suggestions.length > 0 && (
        <FormField label={t('signups.writeIn.families')}>
          <ChipRow flexWrap>
            {suggestions.map((helper) => (
              <Chip
                isSelected={helper.householdId === householdId}
                key={helper.householdId}
                label={helper.name}
                onPress={() =>
                  setHelper(helper.householdId === householdId ? { name: '' } : helper)
                }
              />
            ))}
          </ChipRow>
        </FormField>
      )}
      {sheet.asksContribution && (
        <InputText
          label={t('signups.writeIn.contribution')}
          maxLength={MAX_CONTRIBUTION_LENGTH}
          onChangeText={setContribution}
          placeholder={t('signups.contribution.placeholder')}
          returnKeyType="done"
          value={contribution}
        />
      )}
    </ModalRequestForm>
  )
}
