import Check from 'lucide-react-native/icons/check'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import ButtonAction from '../kit/ButtonAction'

const ENABLE_DELAY_MS = 600

type Props = { onPress: () => void }

/** Replaces Next on the last block. It starts disabled, so a double tap on Next cannot end the run. */
export default function ButtonFinish(props: Props): React.ReactElement {
  const { t } = useTranslation()
  const [isEnabled, setIsEnabled] = useState(false)

  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), ENABLE_DELAY_MS)
    return () => clearTimeout(timer)
  }, [])

  return (
    <ButtonAction
      flexGrow
      icon={Check}
      isDisabled={!isEnabled}
      label={t('live.finish')}
      onPress={props.onPress}
      variant="accent"
    />
  )
}
