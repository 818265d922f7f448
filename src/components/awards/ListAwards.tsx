import { useCallback, useDeferredValue, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { listAwardIds, type ScoutAwards } from '../../domain/awards/awardList'
import { joinDetails } from '../../domain/text'
import type { AwardItem } from '../../generated/api'
import { formatDen } from '../dens/denDisplay'
import Chip from '../kit/Chip'
import ChipRow from '../kit/ChipRow'
import ListGrouped from '../kit/ListGrouped'
import { useShowSheet } from '../sheets/useShowSheet'
import ButtonCheckAll from './ButtonCheckAll'
import ChipsDenAwards from './ChipsDenAwards'
import ModalScoutAwards from './ModalScoutAwards'
import RowScoutAwards from './RowScoutAwards'
import { useDenAwards } from './useDenAwards'

type Props = {
  emptyState: React.ReactElement
  header?: React.ReactElement
  meetingId: string
  onEdit: (item: AwardItem) => void
}

/** A meeting's award checklist, with a row for each scout. A check does not render the list. */
export default function ListAwards(props: Props): React.ReactElement {
  const { emptyState, header, meetingId, onEdit } = props
  const { t } = useTranslation()
  const showSheet = useShowSheet()
  // Deferred, because an import changes every mounted row.
  const groups = useDeferredValue(useDenAwards(meetingId))
  const [selectedKey, setSelectedKey] = useState<string>()
  const selectedGroup = groups.find(({ key }) => key === selectedKey)
  const showDetails = useCallback(
    ({ scout }: ScoutAwards) =>
      showSheet((close) => (
        <ModalScoutAwards meetingId={meetingId} onClose={close} onEdit={onEdit} scout={scout} />
      )),
    [meetingId, onEdit, showSheet],
  )

  const denSwitcher = (
    <ChipRow>
      <Chip
        isSelected={!selectedGroup}
        label={t('awards.allDens')}
        onPress={() => setSelectedKey(undefined)}
      />
      <ChipsDenAwards
        groups={groups}
        meetingId={meetingId}
        onSelect={setSelectedKey}
        selectedKey={selectedGroup?.key}
      />
    </ChipRow>
  )

  return (
    <ListGrouped
      ListEmptyComponent={emptyState}
      ListHeaderComponent={
        <>
          {header}
          {groups.length > 1 && denSwitcher}
        </>
      }
      groups={(selectedGroup ? [selectedGroup] : groups).map((group) => ({
        action: <ButtonCheckAll group={group} meetingId={meetingId} />,
        data: group.recipients,
        key: group.key,
        title: joinDetails(
          formatDen(group.den),
          t('awards.count', { count: listAwardIds(group.recipients).length }),
        ),
      }))}
      keyExtractor={({ scout }) => scout.id}
      renderRow={(recipient) => (
        <RowScoutAwards meetingId={meetingId} onShowDetails={showDetails} recipient={recipient} />
      )}
    />
  )
}
