import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { TAGS_BY_KIND } from '../../domain/library/items'
import type { ItemKind } from '../../generated/api'
import FormField from '../forms/FormField'
import { toggleSelection } from '../forms/toggleSelection'
import Chip from '../kit/Chip'
import ChipRow from '../kit/ChipRow'
import { formatTag } from './formatTag'

type Props = { kind: ItemKind; onChange: (tags: string[]) => void; value: string[] }

export default function InputTags(props: Props): React.ReactElement {
  const { kind, onChange, value } = props
  const { t } = useTranslation()
  // A copied item may have tags beyond those of its kind.
  const [choices] = useState([...new Set([...TAGS_BY_KIND[kind], ...value])])

  return (
    <FormField label={t('library.form.tags')}>
      <ChipRow flexWrap>
        {choices.map((tag) => (
          <Chip
            isSelected={value.includes(tag)}
            key={tag}
            label={formatTag(tag)}
            onPress={() => onChange(toggleSelection(value, tag))}
            role="checkbox"
          />
        ))}
      </ChipRow>
    </FormField>
  )
}
