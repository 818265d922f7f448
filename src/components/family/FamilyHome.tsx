import { useTranslation } from 'react-i18next'

import SectionDueItems from '../checklists/SectionDueItems'
import HomeLayout from '../home/HomeLayout'
import Section from '../kit/Section'
import DeferredContent from '../layout/DeferredContent'
import BannerLocalPlans from './BannerLocalPlans'
import CardAgendaEntry from './CardAgendaEntry'
import CardPublishedMeeting from './CardPublishedMeeting'
import SectionAgenda from './SectionAgenda'
import SectionAgendaRows from './SectionAgendaRows'
import SectionLeaderMessages from './SectionLeaderMessages'
import SectionsSignups from './SectionsSignups'
import StateNoAgenda from './StateNoAgenda'
import { useFamilyAgenda } from './useFamilyAgenda'

type Props = Pick<React.ComponentProps<typeof HomeLayout>, 'actions' | 'isBelowScreenBar'>

/** Parent home. Its events come from the feed, so a leader's preview shows what parents receive. */
export default function FamilyHome(props: Props): React.ReactElement {
  const { t } = useTranslation()
  const { answered, asked, changed, later, laterPlan, next, today } = useFamilyAgenda()
  const [nextEntry] = next
  return (
    <HomeLayout {...props} card={nextEntry && <CardAgendaEntry entry={nextEntry} isRaised />}>
      <BannerLocalPlans />
      <SectionAgenda entries={today} title={t('family.alsoToday')} />
      <SectionAgendaRows entries={changed} title={t('family.changeOfPlans')} />
      <SectionAgenda entries={asked} title={t('responses.rsvp.question')} />
      <SectionLeaderMessages />
      <SectionDueItems />
      <DeferredContent>
        <SectionAgenda entries={answered} title={t('family.comingUp')} />
        <SectionsSignups />
        <SectionAgendaRows entries={later} title={t('family.alsoComingUp')} />
        {laterPlan && (
          <Section title={t('family.nextPlan')}>
            <CardPublishedMeeting meeting={laterPlan} />
          </Section>
        )}
        {!nextEntry && <StateNoAgenda />}
      </DeferredContent>
    </HomeLayout>
  )
}
