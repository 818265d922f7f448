import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'

import { type Adventure, listAdventures } from '../../domain/adventures/adventures'
import { listPartAdventures } from '../../domain/yearPlan/adventureParts'
import type { YearContext } from '../../domain/yearPlan/yearContext'
import FormField from '../forms/FormField'
import { toggleSelection } from '../forms/toggleSelection'
import ButtonLink from '../kit/ButtonLink'
import Chip from '../kit/Chip'
import ChipRow from '../kit/ChipRow'
import ModalAdventureSearch from '../preparation/ModalAdventureSearch'
import { useShowSheet } from '../sheets/useShowSheet'

type Props = { context: YearContext; onChange: (adventureIds: string[]) => void; value: string[] }

export default function InputFinishedAdventures(props: Props): React.ReactElement {
  const { context, onChange, value } = props
  const { t } = useTranslation()
  const showSheet = useShowSheet()
  const openAdventures = listPartAdventures(context.openParts)
  const adventures = listAdventures(context.rank)
  const choices = adventures.filter(
    (adventure) =>
      value.includes(adventure.id) || (adventure.isRequired && openAdventures.includes(adventure)),
  )

  async function addElective(): Promise<void> {
    const elective = await showSheet<Adventure>((close) => (
      <ModalAdventureSearch
        adventures={adventures.filter(({ id, isRequired }) => !isRequired && !value.includes(id))}
        onClose={close}
        title={t('yearPlan.form.finishedElective')}
      />
    ))
    if (elective) {
      onChange([...value, elective.id])
    }
  }

  return (
    <FormField hint={t('yearPlan.form.finishedHint')} label={t('yearPlan.form.finished')}>
      <ChipRow flexWrap>
        {choices.map(({ id, name }) => (
          <Chip
            isSelected={value.includes(id)}
            key={id}
            label={name}
            onPress={() => onChange(toggleSelection(value, id))}
            role="checkbox"
          />
        ))}
        <ButtonLink
          icon={Plus}
          label={t('yearPlan.form.addFinishedElective')}
          onPress={addElective}
        />
      </ChipRow>
    </FormField>
  )
}
