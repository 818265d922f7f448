import { useTranslation } from 'react-i18next'

import { selectFamilyChecklists } from '../../redux/checklists/familyChecklistSelectors'
import { useAppSelector } from '../../redux/hooks'
import CardRows from '../kit/CardRows'
import Section from '../kit/Section'
import RowHandIn from './RowHandIn'

type Props = { eventId: string }

/** The household's own row of an event's checklist. Renders nothing if it has none. */
export default function SectionHandIn(props: Props): React.ReactElement | null {
  const { t } = useTranslation()
  const checklist = useAppSelector((state) =>
    selectFamilyChecklists(state).find(({ eventId }) => eventId === props.eventId),
  )
  if (!checklist) {
    return null
  }
  return (
    <Section title={t('checklists.family.title')}>
      <CardRows>
        {checklist.items.map((item) => (
          <RowHandIn item={item} key={item.id} />
        ))}
      </CardRows>
    </Section>
  )
}
