import type { StaticScreenProps } from '@react-navigation/native'
import { useDeferredValue } from 'react'

import DenOverview from '../../components/denOverview/DenOverview'
import ScreenDenMissing from '../../components/progress/ScreenDenMissing'
import { type DenParams, useDenYear } from '../../components/progress/useDenYear'

type Props = StaticScreenProps<DenParams>

export default function DenDetail(props: Props): React.ReactElement {
  // Deferred, because planning a year on a screen above this one changes the whole page.
  const denYear = useDeferredValue(useDenYear(props.route.params))
  return denYear ? <DenOverview denYear={denYear} /> : <ScreenDenMissing />
}
