import { useTranslation } from 'react-i18next'

import { type DenAwards, listAwardIds } from '../../domain/awards/awardList'
import { selectPresentRecipients } from '../../redux/awards/awardSelectors'
import { useShallowSelector } from '../../redux/hooks'
import { formatDen } from '../dens/denDisplay'
import ButtonLink from '../kit/ButtonLink'
import { useAwardChecks } from './useAwardChecks'

type Props = { group: DenAwards; meetingId: string }

/** Checks a den's awards, except those of scouts who are away. */
export default function ButtonCheckAll(props: Props): React.ReactElement | null {
  const { group, meetingId } = props
  const { t } = useTranslation()
  const awardIds = useShallowSelector((state) =>
    listAwardIds(selectPresentRecipients(state, meetingId, group.recipients)),
  )
  const { areAllGiven, toggleAll } = useAwardChecks(awardIds)
  if (awardIds.length === 0) {
    return null
  }
  const label = t(areAllGiven ? 'awards.uncheckAll' : 'awards.checkAll')
  return (
    <ButtonLink
      accessibilityLabel={`${label}, ${formatDen(group.den)}`}
      label={label}
      onPress={toggleAll}
    />
  )
}
