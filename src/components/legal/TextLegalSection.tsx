import { StyleSheet } from 'react-native'

import type { LegalSection } from '../../domain/legal/legalDocuments'
import AppText from '../kit/AppText'
import Column from '../kit/Column'
import { layoutStyles } from '../kit/layoutStyles'
import Row from '../kit/Row'

type Props = { section: LegalSection }

export default function TextLegalSection(props: Props): React.ReactElement {
  const { items, paragraphs, title } = props.section
  return (
    <Column gap={8}>
      <AppText role="heading" variant="itemTitle">
        {title}
      </AppText>
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph}>{paragraph}</AppText>
      ))}
      {items.map((item) => (
        <Row key={item} style={styles.item}>
          <AppText aria-hidden color="textMuted">
            •
          </AppText>
          <AppText style={layoutStyles.grow}>{item}</AppText>
        </Row>
      ))}
    </Column>
  )
}

const styles = StyleSheet.create({ item: { alignItems: 'flex-start' } })
