import Phone from 'lucide-react-native/icons/phone'
import { useTranslation } from 'react-i18next'

import { type PhoneId, SAFETY_REFERENCE } from '../../domain/safety/safetyReference'
import ButtonAction from '../kit/ButtonAction'
import { useCallNumber } from './useCallNumber'

type Props = { phoneId: PhoneId }

export default function ButtonCall(props: Props): React.ReactElement {
  const { phoneId } = props
  const { t } = useTranslation()
  const callNumber = useCallNumber()
  const number = SAFETY_REFERENCE.phoneNumbers[phoneId]
  return (
    <ButtonAction
      flexGrow
      icon={Phone}
      label={t('safety.call', { number })}
      onPress={() => callNumber(number)}
      variant={phoneId === 'emergency' ? 'danger' : 'primary'}
    />
  )
}
