import Row from '../kit/Row'
import CardCount, { type HomeCount } from './CardCount'

type Props = { counts: readonly HomeCount[] }

export default function RowHomeCounts(props: Props): React.ReactElement {
  return (
    <Row gap={12} wraps>
      {props.counts.map((homeCount) => (
        <CardCount key={homeCount.tone} {...homeCount} />
      ))}
    </Row>
  )
}
