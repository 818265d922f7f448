import type { StaticScreenProps } from '@react-navigation/native'

import DenOverview from '../../components/denOverview/DenOverview'
import ScreenDenMissing from '../../components/progress/ScreenDenMissing'
import { type DenParams, useDenYear } from '../../components/progress/useDenYear'

type Props = StaticScreenProps<DenParams>

export default function DenDetail(props: Props): React.ReactElement {
  const denYear = useDenYear(props.route.params)
  return denYear ? <DenOverview denYear={denYear} /> : <ScreenDenMissing />
}
