import { useTranslation } from 'react-i18next'

import { type Rank, RANKS } from '../../domain/dens/ranks'
import { joinDetails } from '../../domain/text'
import FormField from '../forms/FormField'
import Chip from '../kit/Chip'
import ChipRow from '../kit/ChipRow'
import { getRankTone } from './denDisplay'

type Props = { onChange: (rank: Rank | undefined) => void; value: Rank | undefined }

export default function InputRank(props: Props): React.ReactElement {
  const { onChange, value } = props
  const { t } = useTranslation()
  return (
    <FormField label={t('dens.add.rank')}>
      <ChipRow flexWrap>
        {RANKS.map((rank) => (
          <Chip
            isSelected={rank === value}
            key={rank}
            label={joinDetails(t(`dens.ranks.${rank}`), t(`dens.grades.${rank}`))}
            onPress={() => onChange(rank)}
            tone={getRankTone(rank)}
          />
        ))}
        <Chip
          isSelected={!value}
          label={t('dens.add.noRank')}
          onPress={() => onChange(undefined)}
        />
      </ChipRow>
    </FormField>
  )
}
