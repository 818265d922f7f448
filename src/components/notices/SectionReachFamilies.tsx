import { useNavigation } from '@react-navigation/native'
import CloudSnow from 'lucide-react-native/icons/cloud-snow'
import Mail from 'lucide-react-native/icons/mail'
import { useTranslation } from 'react-i18next'

import CardRows from '../kit/CardRows'
import RowItem from '../kit/RowItem'
import Section from '../kit/Section'
import TileIcon from '../kit/TileIcon'
import { useCancelDay } from './useCancelDay'

/** Home's way to the drafts and, on a day with events, to canceling them. */
export default function SectionReachFamilies(): React.ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const day = useCancelDay()
  return (
    <Section title={t('notices.home.title')}>
      <CardRows>
        <RowItem
          detail={t('notices.home.messageDetail')}
          leading={<TileIcon icon={Mail} tone="purple" />}
          onPress={() => navigation.navigate('Drafts')}
          title={t('notices.home.message')}
        />
        {day && (
          <RowItem
            detail={t('notices.home.cancelDetail')}
            leading={<TileIcon icon={CloudSnow} />}
            onPress={() => navigation.navigate('CancelDay')}
            title={t(`notices.cancelDay.titles.${day}`)}
          />
        )}
      </CardRows>
    </Section>
  )
}
