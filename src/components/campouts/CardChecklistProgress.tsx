import AppText from '../kit/AppText'
import BarProgress from '../kit/BarProgress'
import Card from '../kit/Card'
import Row from '../kit/Row'
import TagUnsent from '../sync/TagUnsent'

type Props = {
  fraction: number
  recordIds: readonly string[]
  tag?: React.ReactNode
  title: string
}

export default function CardChecklistProgress(props: Props): React.ReactElement {
  const { fraction, recordIds, tag, title } = props
  return (
    <Card>
      <Row flexWrap justifyContent="space-between">
        <AppText aria-live="polite" variant="title">
          {title}
        </AppText>
        {tag}
      </Row>
      <BarProgress fraction={fraction} />
      <TagUnsent recordIds={recordIds} />
    </Card>
  )
}
