import { type Control, useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'

import { suggestAwards } from '../../domain/awards/awardNames'
import type { Rank } from '../../domain/dens/ranks'
import { MAX_TITLE_LENGTH } from '../../domain/limits'
import { listScoutDens, type RosterScout } from '../../domain/scouts/roster'
import InputText from '../forms/InputText'
import Chip from '../kit/Chip'
import ChipRow from '../kit/ChipRow'
import Column from '../kit/Column'

const MAX_SUGGESTION_COUNT = 40

type Props = {
  control: Control<{ award: string }>
  /** The ranks to suggest while none of `scouts` has one. */
  defaultRanks?: readonly Rank[]
  scouts: readonly RosterScout[]
}

/** Free text, with the adventures of the ranks of `scouts` as suggestions. */
export default function FieldAward(props: Props): React.ReactElement {
  const { control, defaultRanks = [], scouts } = props
  const { t } = useTranslation()
  const { field, fieldState } = useController({
    control,
    name: 'award',
    rules: { validate: (text) => text.trim() !== '' || t('awards.field.required') },
  })
  const scoutRanks = listScoutDens(scouts).flatMap(({ rank }) => rank ?? [])
  const ranks = scoutRanks.length > 0 ? scoutRanks : defaultRanks
  const suggestions = suggestAwards(ranks, field.value).slice(0, MAX_SUGGESTION_COUNT)

  function selectSuggestion(name: string): void {
    field.onChange(name)
    Keyboard.dismiss()
  }

  return (
    <Column gap={4}>
      <InputText
        autoCapitalize="words"
        error={fieldState.error?.message}
        label={t('awards.field.label')}
        maxLength={MAX_TITLE_LENGTH}
        onChangeText={field.onChange}
        placeholder={t('awards.field.placeholder')}
        ref={field.ref}
        returnKeyType="done"
        value={field.value}
      />
      <ChipRow>
        {suggestions.map((name) => (
          <Chip
            isSelected={name === field.value}
            key={name}
            label={name}
            onPress={() => selectSuggestion(name)}
          />
        ))}
      </ChipRow>
    </Column>
  )
}
