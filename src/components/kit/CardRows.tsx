import { Children, isValidElement } from 'react'
import { StyleSheet } from 'react-native'

import Card from './Card'
import CardSegment from './CardSegment'

type Props = { children: React.ReactNode }

/** A card with a divider between its children. Long lists use CardSegment instead. */
export default function CardRows(props: Props): React.ReactElement {
  const rows = Children.toArray(props.children).filter(isValidElement)
  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <CardSegment isFirst={index === 0} isLast={index === rows.length - 1} key={row.key}>
          {row}
        </CardSegment>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({ card: { gap: 0, padding: 0 } })
