import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { NotificationLevel } from '../../generated/api'
import { useAppTheme } from '../../global/theme/theme'
import CardRows from '../kit/CardRows'
import { rowStyles } from '../kit/RowItem'
import Section from '../kit/Section'
import TextPair from '../kit/TextPair'
import TouchArea from '../kit/TouchArea'

const LEVELS: NotificationLevel[] = ['all', 'leaders', 'none']

type Props = {
  isDisabled: boolean
  onChange: (level: NotificationLevel) => void
  value: NotificationLevel
}

export default function InputNotificationLevel(props: Props): React.ReactElement {
  const { isDisabled, onChange, value } = props
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  return (
    <Section title={t('chat.details.alerts')} variant="overline">
      <View aria-label={t('chat.details.alerts')} role="radiogroup">
        <CardRows>
          {LEVELS.map((level) => (
            <TouchArea
              aria-checked={level === value}
              disabled={isDisabled}
              key={level}
              onPress={() => onChange(level)}
              role="radio"
              style={rowStyles.row}>
              {level === value ? (
                <CircleCheck color={colors.primary} size={24} />
              ) : (
                <Circle color={colors.outline} size={24} />
              )}
              <TextPair
                detail={level === 'none' ? t('chat.details.muteDetail') : undefined}
                title={t(`chat.details.levels.${level}`)}
                titleColor={isDisabled ? 'textMuted' : 'text'}
              />
            </TouchArea>
          ))}
        </CardRows>
      </View>
    </Section>
  )
}
