import type { LucideIcon } from 'lucide-react-native'
import { View } from 'react-native'

import type { Tone } from '../../global/theme/colors'
import { useHasLargeText } from '../hooks/useHasLargeText'
import AppText from '../kit/AppText'
import { layoutStyles } from '../kit/layoutStyles'
import { preventValueBreaks } from '../kit/preventValueBreaks'
import TileIcon from '../kit/TileIcon'
import ModalSheet from './ModalSheet'

type Props = {
  children?: React.ReactNode
  footer: React.ReactNode
  icon: LucideIcon
  message: string
  onDismiss: () => void
  title: string
  tone?: Tone
}

/** A sheet that asks one question: an icon, a centered title and message, then its buttons. */
export default function ModalPrompt(props: Props): React.ReactElement {
  const { children, footer, icon, message, onDismiss, title, tone } = props
  const hasLargeText = useHasLargeText()
  return (
    <ModalSheet footer={footer} isTitleHidden onDismiss={onDismiss} title={title}>
      {!hasLargeText && (
        <View style={layoutStyles.center}>
          <TileIcon icon={icon} size={56} tone={tone} />
        </View>
      )}
      <AppText align="center" role="heading" variant="title">
        {preventValueBreaks(title)}
      </AppText>
      <AppText align="center" color="textMuted">
        {preventValueBreaks(message)}
      </AppText>
      {children}
    </ModalSheet>
  )
}
