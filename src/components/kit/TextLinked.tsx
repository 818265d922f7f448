import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { splitLinks } from '../../domain/chat/links'
import type { ColorName } from '../../global/theme/colors'
import { useOpenUrl } from '../hooks/useOpenUrl'
import AppText from './AppText'

type Props = Omit<React.ComponentProps<typeof AppText>, 'children'> & {
  linkColor?: ColorName
  onLinkLongPress?: () => void
  text: string
}

/** User text whose web addresses open in the browser. */
export default function TextLinked(props: Props): React.ReactElement {
  const { linkColor = 'primary', onLinkLongPress, text: fullText, ...textProps } = props
  const { t } = useTranslation()
  const openUrl = useOpenUrl()
  return (
    <AppText {...textProps}>
      {splitLinks(fullText).map(({ text, url }, index) =>
        url ? (
          <AppText
            color={linkColor}
            key={index}
            onLongPress={onLinkLongPress}
            onPress={() => openUrl(url, t('chat.message.linkFailed'))}
            role="link"
            style={styles.link}>
            {text}
          </AppText>
        ) : (
          text
        ),
      )}
    </AppText>
  )
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } })
