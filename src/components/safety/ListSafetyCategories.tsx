import { useTranslation } from 'react-i18next'

import { groupBy } from '../../domain/collections'
import { SAFETY_REFERENCE } from '../../domain/safety/safetyReference'
import Section from '../kit/Section'
import DeferredContent from '../layout/DeferredContent'
import CardSafetySections from './CardSafetySections'
import GridEmergencies from './GridEmergencies'

export default function ListSafetyCategories(): React.ReactElement {
  const { t } = useTranslation()
  const sectionsByCategory = groupBy(SAFETY_REFERENCE.sections, ({ category }) => category)
  return (
    <>
      {[...sectionsByCategory].map(([category, sections]) => {
        const title = t(`safety.categories.${category}`)
        return category === 'emergency' ? (
          <Section key={category} title={title}>
            <GridEmergencies sections={sections} />
          </Section>
        ) : (
          <DeferredContent key={category}>
            <Section title={title}>
              <CardSafetySections sections={sections} />
            </Section>
          </DeferredContent>
        )
      })}
    </>
  )
}
