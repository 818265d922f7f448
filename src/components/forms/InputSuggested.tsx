import { useState } from 'react'

import Chip from '../kit/Chip'
import ChipRow from '../kit/ChipRow'
import FormField from './FormField'
import InputText from './InputText'

type Props = {
  label: string
  maxLength: number
  onChange: (text: string) => void
  otherLabel: string
  placeholder?: string
  suggestions: readonly string[]
  value: string
}

/** An optional name, chosen from chips or entered. Pressing the selected chip clears it. */
export default function InputSuggested(props: Props): React.ReactElement {
  const { label, maxLength, onChange, otherLabel, placeholder, suggestions, value } = props
  const [choices] = useState(() => [...new Set([...suggestions, value])].filter(Boolean))
  const [isTyping, setIsTyping] = useState(false)

  function startTyping(): void {
    onChange('')
    setIsTyping(true)
  }

  if (isTyping || choices.length === 0) {
    return (
      <InputText
        autoCapitalize="words"
        autoFocus={isTyping}
        label={label}
        maxLength={maxLength}
        onChangeText={onChange}
        placeholder={placeholder}
        returnKeyType="done"
        value={value}
      />
    )
  }
  return (
    <FormField label={label}>
      <ChipRow flexWrap>
        {choices.map((choice) => (
          <Chip
            isSelected={choice === value}
            key={choice}
            label={choice}
            onPress={() => onChange(choice === value ? '' : choice)}
          />
        ))}
        <Chip isSelected={false} label={otherLabel} onPress={startTyping} />
      </ChipRow>
    </FormField>
  )
}
