import { useTranslation } from 'react-i18next'

import type { MakeUp } from '../../domain/progress/makeUps'
import { formatScoutName } from '../../domain/scouts/names'
import ButtonLink from '../kit/ButtonLink'
import { useSendHome } from './useSendHome'

type Props = { makeUp: MakeUp }

export default function ButtonSendHome(props: Props): React.ReactElement {
  const { makeUp } = props
  const { t } = useTranslation()
  const { sendMakeUp } = useSendHome()
  return (
    <ButtonLink
      accessibilityLabel={t('progress.makeUps.sendFor', { name: formatScoutName(makeUp.scout) })}
      label={t('progress.makeUps.send')}
      onPress={() => sendMakeUp(makeUp)}
    />
  )
}
