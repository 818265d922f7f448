import AppText from '../kit/AppText'
import Card from '../kit/Card'
import Section from '../kit/Section'

type Props = {
  /** Replaces a blank `text`. Without it, a blank section is not shown. */
  emptyText?: string
  text: string
  title: string
}

export default function SectionEventText(props: Props): React.ReactElement | null {
  const { emptyText, title } = props
  const text = props.text.trim()
  if (!text && !emptyText) {
    return null
  }
  return (
    <Section title={title}>
      <Card>
        <AppText color={text ? 'text' : 'textMuted'} selectable>
          {text || emptyText}
        </AppText>
      </Card>
    </Section>
  )
}
