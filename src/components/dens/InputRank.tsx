import { useTranslation } from 'react-i18next'

import { type Rank, RANKS } from '../../domain/dens/ranks'
import FormField from '../forms/FormField'
import Chip from '../kit/Chip'
import ChipRow from '../kit/ChipRow'
import GridDenChoices from './GridDenChoices'

type Props = { onChange: (rank: Rank | undefined) => void; value: Rank | undefined }

export default function InputRank(props: Props): React.ReactElement {
  const { onChange, value } = props
  const { t } = useTranslation()
  return (
    <FormField label={t('dens.add.rank')}>
      <GridDenChoices
        choices={RANKS.map((rank) => ({
          isSelected: rank === value,
          key: rank,
          name: t(`dens.ranks.${rank}`),
          onPress: () => onChange(rank),
          rank,
        }))}
        role="radio"
      />
      <ChipRow flexWrap>
        <Chip
          isSelected={!value}
          label={t('dens.add.noRank')}
          onPress={() => onChange(undefined)}
        />
      </ChipRow>
    </FormField>
  )
}
