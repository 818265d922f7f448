import Card from '../kit/Card'
import Section from '../kit/Section'
import TextLinked from '../kit/TextLinked'

type Props = { text: string; title: string }

export default function SectionEventText(props: Props): React.ReactElement | null {
  const text = props.text.trim()
  return text ? (
    <Section title={props.title}>
      <Card>
        <TextLinked selectable text={text} />
      </Card>
    </Section>
  ) : null
}
