import { useTranslation } from 'react-i18next'

import type { DatedDen } from '../../domain/dens/denDirectory'
import { setAwardsGiven } from '../../redux/awards/awardThunks'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectRecord } from '../../redux/planning/planningSelectors'
import { formatDen } from '../dens/denDisplay'
import ButtonLink from '../kit/ButtonLink'

type Props = { awardIds: readonly string[]; den: DatedDen | undefined }

export default function ButtonCheckAll(props: Props): React.ReactElement {
  const { awardIds, den } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const areAllGiven = useAppSelector((state) =>
    awardIds.every((id) => selectRecord(state, 'awardItem', id)?.given),
  )
  const label = t(areAllGiven ? 'awards.uncheckAll' : 'awards.checkAll')
  return (
    <ButtonLink
      accessibilityLabel={`${label}, ${formatDen(den)}`}
      label={label}
      onPress={() => dispatch(setAwardsGiven(awardIds, !areAllGiven))}
    />
  )
}
