import Phone from 'lucide-react-native/icons/phone'
import { useTranslation } from 'react-i18next'

import { SAFETY_REFERENCE } from '../../domain/safety/safetyReference'
import CardRows from '../kit/CardRows'
import RowItem from '../kit/RowItem'
import Section from '../kit/Section'
import TileIcon from '../kit/TileIcon'
import { useCallNumber } from './useCallNumber'

const HELPLINE_IDS = ['poisonControl', 'scoutsFirst', 'missingChildren'] as const

export default function SectionHelplines(): React.ReactElement {
  const { t } = useTranslation()
  const callNumber = useCallNumber()
  const { phoneNumbers } = SAFETY_REFERENCE
  return (
    <Section title={t('safety.phoneNumbers')}>
      <CardRows>
        {HELPLINE_IDS.map((phoneId) => (
          <RowItem
            detail={t('safety.call', { number: phoneNumbers[phoneId] })}
            key={phoneId}
            leading={<TileIcon icon={Phone} />}
            onPress={() => callNumber(phoneNumbers[phoneId])}
            title={t(`safety.phones.${phoneId}`)}
            trailing={null}
          />
        ))}
      </CardRows>
    </Section>
  )
}
