import { useNavigation } from '@react-navigation/native'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useTranslation } from 'react-i18next'

import { formatProgramYear } from '../../domain/dens/programYear'
import AppText from '../kit/AppText'
import ButtonIcon from '../kit/ButtonIcon'
import ButtonLink from '../kit/ButtonLink'
import Row from '../kit/Row'

type Props = { canPlan: boolean; onChangeYear: (year: number) => void; year: number }

export default function BarYear(props: Props): React.ReactElement {
  const { canPlan, onChangeYear, year } = props
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Row flexWrap gap={0} justifyContent="space-between">
      <Row gap={0}>
        <AppText aria-live="polite" role="heading" variant="title">
          {formatProgramYear(year)}
        </AppText>
        <ButtonIcon
          color="primary"
          icon={ChevronLeft}
          isRepeatable
          label={t('packYear.view.previous')}
          onPress={() => onChangeYear(year - 1)}
        />
        <ButtonIcon
          color="primary"
          icon={ChevronRight}
          isRepeatable
          label={t('packYear.view.next')}
          onPress={() => onChangeYear(year + 1)}
        />
      </Row>
      {canPlan && (
        <ButtonLink
          label={t('packYear.noMeetingDates.title')}
          onPress={() => navigation.navigate('NoMeetingDates')}
        />
      )}
    </Row>
  )
}
