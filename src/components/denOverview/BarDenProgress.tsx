import type { ColorName } from '../../global/theme/colors'
import BarAdventures from '../progress/BarAdventures'
import { useDenYear } from '../progress/useDenYear'

type Props = { color: ColorName; denId: string }

export default function BarDenProgress(props: Props): React.ReactElement {
  const { color, denId } = props
  const denYear = useDenYear({ denId })
  return <BarAdventures color={color} doneCount={denYear?.doneCount ?? 0} />
}
