import { useNavigation } from '@react-navigation/native'
import Printer from 'lucide-react-native/icons/printer'
import { useTranslation } from 'react-i18next'

import { groupSheets } from '../../domain/responses/sheets'
import { useAppSelector } from '../../redux/hooks'
import { selectEventSheets } from '../../redux/responses/responseSelectors'
import ButtonLink from '../kit/ButtonLink'
import CardRows from '../kit/CardRows'
import Section from '../kit/Section'
import RowLeaderSheet from './RowLeaderSheet'

type Props = { eventId: string }

export default function SectionsLeaderSheets(props: Props): React.ReactElement[] {
  const { eventId } = props
  const { t } = useTranslation()
  const navigation = useNavigation()
  const eventSheets = useAppSelector((state) => selectEventSheets(state, eventId))
  const printLink = (
    <ButtonLink
      accessibilityLabel={t('signups.print.title')}
      icon={Printer}
      label={t('signups.print.link')}
      onPress={() => navigation.navigate('SignupsPreview', { eventId })}
    />
  )
  return groupSheets(eventSheets).map(({ item, sheets }, index) => (
    <Section
      action={index === 0 && printLink}
      key={item ?? ''}
      title={item ?? t('responses.signups.title')}>
      <CardRows>
        {sheets.map((sheet) => (
          <RowLeaderSheet isGrouped={item !== null} key={sheet.id} sheet={sheet} />
        ))}
      </CardRows>
    </Section>
  ))
}
