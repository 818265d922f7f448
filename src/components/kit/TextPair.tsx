import { StyleSheet } from 'react-native'

import type { ColorName } from '../../global/theme/colors'
import { useHasLargeText } from '../hooks/useHasLargeText'
import { useMaxLineCount } from '../hooks/useMaxLineCount'
import AppText from './AppText'
import Column from './Column'
import { layoutStyles } from './layoutStyles'
import { preventValueBreaks } from './preventValueBreaks'
import Row from './Row'

type Props = {
  detail?: string
  /** Disables the truncation of long text. */
  showsFullText?: boolean
  title: string
  titleColor?: ColorName
  /** Follows the text in its row. With large text, one wider than a switch moves below it. */
  trailing?: React.ReactNode
}

/** The title and detail line of a row or card. */
export default function TextPair(props: Props): React.ReactElement {
  const { detail = '', showsFullText, title, titleColor, trailing } = props
  const hasLargeText = useHasLargeText()
  const maxLineCount = useMaxLineCount()
  const lineCount = showsFullText ? undefined : maxLineCount
  const content = (
    <>
      <Column gap={1} style={hasLargeText ? styles.largeText : layoutStyles.grow}>
        <AppText color={titleColor} numberOfLines={lineCount} variant="itemTitle">
          {preventValueBreaks(title)}
        </AppText>
        {detail !== '' && (
          <AppText color="textMuted" numberOfLines={lineCount} variant="detail">
            {preventValueBreaks(detail)}
          </AppText>
        )}
      </Column>
      {trailing}
    </>
  )
  return hasLargeText ? (
    <Row flexWrap style={layoutStyles.grow}>
      {content}
    </Row>
  ) : (
    content
  )
}

const styles = StyleSheet.create({ largeText: { flexBasis: '68%', flexGrow: 1 } })
