import { useTranslation } from 'react-i18next'

import type { ImportedAward } from '../../domain/awards/planAwardImport'
import { formatScoutName } from '../../domain/scouts/names'
import { joinDetails } from '../../domain/text'
import { useAppSelector } from '../../redux/hooks'
import { selectMeeting } from '../../redux/meetings/meetingSelectors'
import { formatDen } from '../dens/denDisplay'
import RowCheckbox from '../kit/RowCheckbox'
import RowItem from '../kit/RowItem'
import Tag from '../kit/Tag'

type Props = {
  isChecked: boolean
  item: ImportedAward
  onChange: (isChecked: boolean) => void
}

export default function RowImportedAward(props: Props): React.ReactElement {
  const { isChecked, item, onChange } = props
  const { draft, match } = item.recipient
  const { t } = useTranslation()
  const existingMeeting = useAppSelector((state) => selectMeeting(state, item.existingMeetingId))
  const scout = typeof match === 'object' ? match : draft
  const title = joinDetails(formatScoutName(scout), scout.den && formatDen(scout.den))
  const detail = joinDetails(item.award, existingMeeting?.title)
  if (!item.isImportable) {
    return <RowItem detail={detail} title={title} titleColor="textMuted" />
  }
  return (
    <RowCheckbox
      detail={detail}
      isChecked={isChecked}
      onChange={onChange}
      title={title}
      trailing={match === 'new' && <Tag label={t('scouts.import.decisions.add')} tone="primary" />}
    />
  )
}
