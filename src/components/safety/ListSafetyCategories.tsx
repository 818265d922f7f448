import { useTranslation } from 'react-i18next'

import { groupBy } from '../../domain/collections'
import { SAFETY_REFERENCE } from '../../domain/safety/safetyReference'
import Section from '../kit/Section'
import CardSafetySections from './CardSafetySections'
import GridEmergencies from './GridEmergencies'

export default function ListSafetyCategories(): React.ReactElement {
  const { t } = useTranslation()
  const sectionsByCategory = groupBy(SAFETY_REFERENCE.sections, ({ category }) => category)
  return (
    <>
      {[...sectionsByCategory].map(([category, sections]) => (
        <Section key={category} title={t(`safety.categories.${category}`)}>
          {category === 'emergency' ? (
            <GridEmergencies sections={sections} />
          ) : (
            <CardSafetySections sections={sections} />
          )}
        </Section>
      ))}
    </>
  )
}
