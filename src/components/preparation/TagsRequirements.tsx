import Award from 'lucide-react-native/icons/award'

import Tag from '../kit/Tag'
import { listRequirementLabels } from './requirementLabels'

type Props = { requirementIds: readonly string[] }

export default function TagsRequirements(props: Props): React.ReactElement[] {
  return listRequirementLabels(props.requirementIds).map(({ adventure, label }) => (
    <Tag icon={Award} key={adventure.id} label={label} tone="purple" />
  ))
}
