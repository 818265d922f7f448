import { useNavigation } from '@react-navigation/native'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import { useTranslation } from 'react-i18next'

import ButtonAction from '../kit/ButtonAction'

type Props = { denId: string; isCompact?: boolean; year: number }

export default function ButtonPlanYear(props: Props): React.ReactElement {
  const { denId, isCompact, year } = props
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <ButtonAction
      flexGrow
      icon={CalendarPlus}
      isCompact={isCompact}
      label={t('progress.meetings.planYear')}
      onPress={() => navigation.navigate('YearPlanner', { denId, year })}
      variant="accent"
    />
  )
}
