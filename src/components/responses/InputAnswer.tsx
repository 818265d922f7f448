import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { RSVP_ANSWERS } from '../../domain/responses/rsvp'
import type { RsvpAnswer } from '../../generated/api'
import { MIN_TOUCH_TARGET, RADIUS } from '../../global/theme/metrics'
import { useAppTheme } from '../../global/theme/theme'
import { useHasLargeText } from '../hooks/useHasLargeText'
import AppText from '../kit/AppText'
import { layoutStyles } from '../kit/layoutStyles'
import Row from '../kit/Row'
import TouchArea from '../kit/TouchArea'
import { ANSWER_STYLES } from './answerStyles'

type Props = { onChange: (answer: RsvpAnswer) => void; value: RsvpAnswer | undefined }

export default function InputAnswer(props: Props): React.ReactElement {
  const { onChange, value } = props
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  // Options of equal width would clip the longest label at a large text size.
  const flexBasis = useHasLargeText() ? 'auto' : 0
  return (
    <Row aria-label={t('responses.rsvp.question')} flexWrap role="radiogroup">
      {RSVP_ANSWERS.map((answer) => {
        const { icon: Glyph, tone } = ANSWER_STYLES[answer]
        const isSelected = answer === value
        const backgroundColor = colors[isSelected ? tone : 'primaryTint']
        return (
          <TouchArea
            aria-checked={isSelected}
            key={answer}
            onPress={() => onChange(answer)}
            role="radio"
            style={[layoutStyles.center, styles.option, { backgroundColor, flexBasis }]}>
            {isSelected && <Glyph color={colors.onPrimary} size={18} />}
            <AppText color={isSelected ? 'onPrimary' : 'primary'} variant="itemTitle">
              {t(`responses.statuses.${answer}`)}
            </AppText>
          </TouchArea>
        )
      })}
    </Row>
  )
}

const styles = StyleSheet.create({
  option: {
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    flexGrow: 1,
    gap: 5,
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: 4,
  },
})
