import AppText from '../kit/AppText'
import Card from '../kit/Card'
import Section from '../kit/Section'

type Props = { text: string; title: string }

export default function SectionEventText(props: Props): React.ReactElement | null {
  const text = props.text.trim()
  return text ? (
    <Section title={props.title}>
      <Card>
        <AppText selectable>{text}</AppText>
      </Card>
    </Section>
  ) : null
}
