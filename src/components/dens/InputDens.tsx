import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import {
  type DatedDen,
  type DenDirectory,
  findDen,
  listActiveDens,
  listDenChoices,
  listDens,
  sortDens,
} from '../../domain/dens/denDirectory'
import type { LocalDate } from '../../domain/time/localTime'
import { selectDenDirectory } from '../../redux/dens/denSelectors'
import { saveDens } from '../../redux/dens/denThunks'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectIsParent } from '../../redux/packs/packSelectors'
import FormField from '../forms/FormField'
import { toggleSelection } from '../forms/toggleSelection'
import { useToday } from '../hooks/useToday'
import ButtonLink from '../kit/ButtonLink'
import Chip from '../kit/Chip'
import ChipRow from '../kit/ChipRow'
import { useShowSheet } from '../sheets/useShowSheet'
import { formatDen } from './denDisplay'
import GridDenChoices from './GridDenChoices'
import ModalDenCreate from './ModalDenCreate'

type Props = {
  /** The date whose ranks are shown. Defaults to today. */
  date?: LocalDate
  /** Defaults to the active pack's. */
  directory?: DenDirectory
  /** The label of the chip for an empty `value`. Defaults to "Whole pack". */
  emptyLabel?: string
  hint?: string
  /** A filter offers only the dens that exist. */
  isFilter?: boolean
  /** Allows at most one den, and omits the chip for an empty `value`. */
  isSingle?: boolean
  label?: string
  onChange: (denIds: string[]) => void
  /** Null selects nothing. */
  value: readonly string[] | null
}

/**
 * Offers the dens of all six ranks. For someone who plans, choosing a rank without a den creates it.
 * For anyone else the server does, when a request refers to the den's id.
 */
export default function InputDens(props: Props): React.ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const showSheet = useShowSheet()
  const today = useToday()
  const activeDirectory = useAppSelector(selectDenDirectory)
  const isParent = useAppSelector(selectIsParent)
  const { date = today, directory = activeDirectory, isFilter, isSingle, onChange, value } = props
  const { emptyLabel = t('calendar.wholePack'), hint, label = t('calendar.dens') } = props
  const [initialIds] = useState(value ?? [])

  const createsDens = !isFilter && !isParent && directory.packId === activeDirectory.packId
  // A den can be merged while the form is open.
  const selectedIds = [...new Set(value?.map((id) => findDen(directory, id, date)?.id ?? id))]
  const choices = sortDens([
    ...(isFilter ? listActiveDens(directory, date) : listDenChoices(directory, date)),
    ...listDens(directory, [...initialIds, ...selectedIds], date),
  ])

  function toggleDen(den: DatedDen): void {
    if (createsDens) {
      dispatch(saveDens([den]))
    }
    const denIds = toggleSelection(selectedIds, den.id)
    onChange(isSingle ? denIds.filter((denId) => denId === den.id) : denIds)
  }

  async function askForDen(): Promise<void> {
    const denId = await showSheet<string>((close) => <ModalDenCreate date={date} onClose={close} />)
    if (denId) {
      onChange(isSingle ? [denId] : [...new Set([...selectedIds, denId])])
    }
  }

  return (
    <FormField hint={hint} label={label}>
      <GridDenChoices
        choices={choices.map((den) => ({
          isSelected: selectedIds.includes(den.id),
          key: den.id,
          name: formatDen(den),
          onPress: () => toggleDen(den),
          rank: den.rank,
        }))}
        role={isSingle ? 'radio' : 'checkbox'}
      />
      <ChipRow flexWrap>
        {!isSingle && (
          <Chip
            isSelected={value?.length === 0}
            label={emptyLabel}
            onPress={() => onChange([])}
            role="checkbox"
          />
        )}
        {createsDens && <ButtonLink icon={Plus} label={t('dens.add.open')} onPress={askForDen} />}
      </ChipRow>
    </FormField>
  )
}
