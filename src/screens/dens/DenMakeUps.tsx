import type { StaticScreenProps } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import ScreenLayout from '../../components/layout/ScreenLayout'
import ListMakeUps from '../../components/progress/ListMakeUps'
import ScreenDenMissing from '../../components/progress/ScreenDenMissing'
import { type DenParams, useDenYear } from '../../components/progress/useDenYear'

type Props = StaticScreenProps<DenParams>

export default function DenMakeUps(props: Props): React.ReactElement {
  const { t } = useTranslation()
  const denYear = useDenYear(props.route.params)
  if (!denYear) {
    return <ScreenDenMissing />
  }
  return (
    <ScreenLayout title={t('progress.makeUps.title')}>
      <ListMakeUps denYear={denYear} />
    </ScreenLayout>
  )
}
