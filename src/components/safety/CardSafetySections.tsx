import type { SafetySection } from '../../domain/safety/safetyReference'
import CardRows from '../kit/CardRows'
import RowItem from '../kit/RowItem'
import TileSafetyIcon from './TileSafetyIcon'
import { useOpenSection } from './useOpenSection'

type Props = { sections: readonly SafetySection[] }

export default function CardSafetySections(props: Props): React.ReactElement {
  const openSection = useOpenSection()
  return (
    <CardRows>
      {props.sections.map((section) => (
        <RowItem
          detail={section.summary}
          key={section.id}
          leading={<TileSafetyIcon section={section} />}
          onPress={() => openSection(section.id)}
          showsFullText
          title={section.title}
        />
      ))}
    </CardRows>
  )
}
