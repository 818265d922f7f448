import { useTranslation } from 'react-i18next'
import { v4 as createUuid } from 'uuid'

import type { UnregisteredHousehold } from '../../domain/members/households'
import { useAppSelector } from '../../redux/hooks'
import { selectPackProfile } from '../../redux/packs/packSelectors'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalHousehold, { type HouseholdValues } from './ModalHousehold'

const NEW_HOUSEHOLD: HouseholdValues = { dens: null, language: 'en', name: '', phoneNumber: '' }

type HouseholdForm = {
  /** Resolves to the id of the new household, or to undefined if the form was dismissed. */
  addHousehold: () => Promise<string | undefined>
  editHousehold: (household: UnregisteredHousehold) => void
}

/** Opens the form for a family without the app, in the active pack. */
export function useHouseholdForm(): HouseholdForm {
  const { t } = useTranslation()
  const showSheet = useShowSheet()
  const packId = useAppSelector((state) => selectPackProfile(state).id)

  function showForm(
    householdId: string,
    initialValues: HouseholdValues,
    submitLabel: string,
  ): Promise<boolean | undefined> {
    return showSheet<boolean>((close) => (
      <ModalHousehold
        householdKey={{ householdId, packId }}
        initialValues={initialValues}
        onClose={close}
        submitLabel={submitLabel}
      />
    ))
  }

  return {
    async addHousehold() {
      const householdId = createUuid()
      const isSaved = await showForm(householdId, NEW_HOUSEHOLD, t('households.form.add'))
      return isSaved ? householdId : undefined
    },
    editHousehold({ dens, id, profile: { language, name, phoneNumber } }) {
      showForm(id, { dens, language, name, phoneNumber }, t('common.save'))
    },
  }
}
