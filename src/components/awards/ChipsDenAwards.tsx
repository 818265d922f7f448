import type { DenAwards } from '../../domain/awards/awardList'
import ChipDenAwards from './ChipDenAwards'

type Props = {
  groups: readonly DenAwards[]
  meetingId: string
  onSelect: (key: string) => void
  selectedKey: string | undefined
}

/** One chip for each den that has awards, for a ChipRow. */
export default function ChipsDenAwards(props: Props): React.ReactElement[] {
  const { groups, meetingId, onSelect, selectedKey } = props
  return groups.map((group) => (
    <ChipDenAwards
      group={group}
      isSelected={group.key === selectedKey}
      key={group.key}
      meetingId={meetingId}
      onPress={() => onSelect(group.key)}
    />
  ))
}
