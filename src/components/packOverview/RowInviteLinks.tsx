import { useNavigation } from '@react-navigation/native'
import Eye from 'lucide-react-native/icons/eye'
import Printer from 'lucide-react-native/icons/printer'
import { useTranslation } from 'react-i18next'

import ButtonLink from '../kit/ButtonLink'
import Row from '../kit/Row'

/** Links to the invite's poster, and to what a family sees once it has joined. */
export default function RowInviteLinks(): React.ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Row flexWrap justifyContent="space-evenly">
      <ButtonLink
        icon={Printer}
        label={t('printing.poster.title')}
        onPress={() => navigation.navigate('PosterPreview')}
      />
      <ButtonLink
        icon={Eye}
        label={t('family.preview.title')}
        onPress={() => navigation.navigate('ParentPreview')}
      />
    </Row>
  )
}
