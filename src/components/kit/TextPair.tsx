import { PixelRatio } from 'react-native'

import type { ColorName } from '../../global/theme/colors'
import AppText from './AppText'
import Column from './Column'
import { preventTimeBreaks } from './preventTimeBreaks'

const MAX_LINE_COUNT = 3

type Props = {
  detail?: string
  /** Disables the truncation of long text. */
  showsFullText?: boolean
  title: string
  titleColor?: ColorName
}

/** The title and detail line of a row or card. */
export default function TextPair(props: Props): React.ReactElement {
  const { detail = '', showsFullText, title, titleColor } = props
  const lineCount = showsFullText
    ? undefined
    : Math.ceil(MAX_LINE_COUNT * PixelRatio.getFontScale())
  return (
    <Column flexGrow gap={1}>
      <AppText color={titleColor} numberOfLines={lineCount} variant="itemTitle">
        {title}
      </AppText>
      {detail !== '' && (
        <AppText color="textMuted" numberOfLines={lineCount} variant="detail">
          {preventTimeBreaks(detail)}
        </AppText>
      )}
    </Column>
  )
}
