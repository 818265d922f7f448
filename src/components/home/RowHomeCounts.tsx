import Row from '../kit/Row'
import CardCount, { type HomeCount } from './CardCount'

type Props = { counts: readonly HomeCount[] }

export default function RowHomeCounts(props: Props): React.ReactElement {
  return (
    <Row flexWrap gap={12}>
      {props.counts.map((homeCount) => (
        <CardCount key={homeCount.tone} {...homeCount} isAlone={props.counts.length === 1} />
      ))}
    </Row>
  )
}
