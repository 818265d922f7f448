import Lock from 'lucide-react-native/icons/lock'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { joinDetails } from '../../domain/text'
import { RADIUS } from '../../global/theme/metrics'
import { type AppTheme, useAppTheme } from '../../global/theme/theme'
import AppText from '../kit/AppText'
import Column from '../kit/Column'
import { layoutStyles } from '../kit/layoutStyles'
import Row from '../kit/Row'
import TextFieldError from './TextFieldError'

type Props = {
  children: React.ReactNode
  error?: string
  hint?: string
  isLeadersOnly?: boolean
  label: string
}

/** A control with its label above, and its error or hint below. */
export default function FormField(props: Props): React.ReactElement {
  const { children, error, hint, isLeadersOnly, label } = props
  const { t } = useTranslation()
  const { colors } = useAppTheme()
  return (
    <Column gap={4}>
      <Row gap={6}>
        <AppText color="textMuted" style={layoutStyles.shrink} variant="label">
          {joinDetails(label, isLeadersOnly && t('common.leadersOnly'))}
        </AppText>
        {isLeadersOnly && <Lock color={colors.textMuted} size={12} />}
      </Row>
      {children}
      <TextFieldError message={error} />
      {error === undefined && hint !== undefined && (
        <AppText color="textMuted" variant="detail">
          {hint}
        </AppText>
      )}
    </Column>
  )
}

/** The bordered box that all inputs share. */
export function createInputStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    box: {
      backgroundColor: colors.surface,
      borderColor: colors.outline,
      borderRadius: RADIUS.control,
      borderWidth: 1,
      minHeight: 48,
      outlineWidth: 0,
      paddingHorizontal: 14,
    },
    focused: {
      borderColor: colors.primary,
      outlineColor: colors.primary,
      outlineStyle: 'solid',
      outlineWidth: 1,
    },
    invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  })
}
