import { useTranslation } from 'react-i18next'

import { BLOCK_TYPES } from '../../domain/meetings/blocks'
import type { BlockType } from '../../generated/api'
import { BLOCK_TYPE_STYLES } from '../blocks/blockTypeStyles'
import InputChoice from '../forms/InputChoice'
import { useShowActions } from '../sheets/useShowActions'

type Props = { onChange: (type: BlockType) => void; value: BlockType }

export default function InputBlockType(props: Props): React.ReactElement {
  const { onChange, value } = props
  const { t } = useTranslation()
  const showActions = useShowActions()
  const label = t('meetings.block.type')
  const choices = BLOCK_TYPES.map((type) => ({
    ...BLOCK_TYPE_STYLES[type],
    label: t(`meetings.blockTypes.${type}`),
    onPress: () => onChange(type),
  }))
  return (
    <InputChoice
      icon={BLOCK_TYPE_STYLES[value].icon}
      label={label}
      onPress={() => showActions(label, choices)}
      text={t(`meetings.blockTypes.${value}`)}
    />
  )
}
