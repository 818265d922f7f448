import { useTranslation } from 'react-i18next'

import {
  type DenDirectory,
  listDenChoices,
  listDens,
  sortDens,
} from '../../domain/dens/denDirectory'
import {
  type HouseholdDens,
  isScoutCountValid,
  listHouseholdDenIds,
} from '../../domain/dens/householdDens'
import { MAX_HOUSEHOLD_SCOUTS_PER_DEN } from '../../domain/limits'
import type { HouseholdDen } from '../../generated/api'
import { formatDen } from '../dens/denDisplay'
import InputDens from '../dens/InputDens'
import InputStepper from '../forms/InputStepper'
import TextFieldError from '../forms/TextFieldError'
import { useToday } from '../hooks/useToday'
import AppText from '../kit/AppText'
import Column from '../kit/Column'
import { layoutStyles } from '../kit/layoutStyles'
import Row from '../kit/Row'

type Props = {
  directory: DenDirectory
  /** False when a leader edits another household. */
  isOwnHousehold: boolean
  onChange: (dens: HouseholdDen[]) => void
  value: HouseholdDens
}

/** Chooses a household's dens, and its number of scouts in each. */
export default function InputHouseholdDens(props: Props): React.ReactElement {
  const { directory, isOwnHousehold, onChange, value } = props
  const { t } = useTranslation()
  const today = useToday()
  const householdDens = value ?? []
  const denIds = listHouseholdDenIds(value)
  const dens = sortDens([
    ...listDenChoices(directory, today),
    ...listDens(directory, denIds, today),
  ])

  function getHouseholdDen(denId: string): HouseholdDen {
    return householdDens.find((den) => den.denId === denId) ?? { denId, scoutCount: 1 }
  }

  function setScoutCount(denId: string, scoutCount: number): void {
    onChange(householdDens.map((den) => (den.denId === denId ? { denId, scoutCount } : den)))
  }

  return (
    <Column gap={8}>
      <InputDens
        directory={directory}
        emptyLabel={t('members.dens.none')}
        hint={isOwnHousehold ? t('members.dens.hint') : undefined}
        label={t(isOwnHousehold ? 'members.dens.label' : 'members.dens.familyLabel')}
        onChange={(chosenIds) => onChange(chosenIds.map(getHouseholdDen))}
        value={value && denIds}
      />
      {dens
        .filter(({ id }) => denIds.includes(id))
        .map((den) => {
          const label = t('members.dens.scoutCount', { den: formatDen(den) })
          return (
            <Row justifyContent="space-between" key={den.id}>
              <AppText style={layoutStyles.shrink}>{label}</AppText>
              <InputStepper
                isInvalid={!isScoutCountValid(getHouseholdDen(den.id))}
                label={label}
                max={MAX_HOUSEHOLD_SCOUTS_PER_DEN}
                min={1}
                onChange={(scoutCount) => setScoutCount(den.id, scoutCount)}
                value={getHouseholdDen(den.id).scoutCount}
              />
            </Row>
          )
        })}
      {!householdDens.every(isScoutCountValid) && (
        <TextFieldError
          message={t('members.dens.scoutCountRange', { limit: MAX_HOUSEHOLD_SCOUTS_PER_DEN })}
        />
      )}
    </Column>
  )
}
