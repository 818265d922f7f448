import { useNavigation } from '@react-navigation/native'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import PawPrint from 'lucide-react-native/icons/paw-print'
import { useTranslation } from 'react-i18next'

import { listPlanRequirementIds, listPlans } from '../../domain/adventures/adventurePlans'
import { findAdventure } from '../../domain/adventures/adventures'
import type { Advancement } from '../../domain/progress/advancements'
import type { DenYear } from '../../domain/progress/denYear'
import { listRequirements } from '../../domain/progress/requirements'
import { joinDetails } from '../../domain/text'
import TextAdventureSource from '../adventures/TextAdventureSource'
import HeroIllustrated from '../brand/HeroIllustrated'
import { formatDen } from '../dens/denDisplay'
import { useToday } from '../hooks/useToday'
import AppText from '../kit/AppText'
import ButtonAction from '../kit/ButtonAction'
import CardRows from '../kit/CardRows'
import Section from '../kit/Section'
import TileText from '../kit/TileText'
import HeroDetail from '../layout/HeroDetail'
import HeroTitle from '../layout/HeroTitle'
import ScreenLayout from '../layout/ScreenLayout'
import ScreenScroll from '../layout/ScreenScroll'
import { useCreatePlanMeeting } from '../yearPlan/useCreatePlanMeeting'
import CardAdventureStatus from './CardAdventureStatus'
import RowDenRequirement from './RowDenRequirement'
import SectionsAdventurePlans from './SectionsAdventurePlans'
import { useSetCreditWithAwards } from './useSetCredit'

type Props = { adventure: Advancement; denYear: DenYear }

export default function AdventureOverview(props: Props): React.ReactElement {
  const { adventure, denYear } = props
  const { adventures, den, lastDate, scouts } = denYear
  const { t } = useTranslation()
  const navigation = useNavigation()
  const today = useToday()
  const createPlanMeeting = useCreatePlanMeeting()
  const setCredit = useSetCreditWithAwards()
  const entry = adventures.find((candidate) => candidate.adventure === adventure)
  const status = entry?.status ?? 'undated'
  // Range electives are not in the content.
  const content = findAdventure(adventure.id)

  /** Starts from the first built-in plan that has a requirement without a date, if there is one. */
  function planMeeting(): void {
    const plan = listPlans(adventure.id).find((candidate) =>
      listPlanRequirementIds(candidate).some(
        (id) => entry?.openRequirementIds.includes(id) ?? true,
      ),
    )
    if (plan) {
      createPlanMeeting(plan.id, { denId: den.id })
    } else {
      navigation.navigate('MeetingCreate', { denId: den.id })
    }
  }

  const planButton = (
    <ButtonAction
      flexGrow
      icon={CalendarPlus}
      label={t('progress.adventure.plan')}
      onPress={planMeeting}
      variant="accent"
    />
  )
  return (
    <ScreenLayout
      footer={content && status === 'undated' && lastDate >= today && planButton}
      hasHero>
      <ScreenScroll>
        <HeroIllustrated
          card={<CardAdventureStatus adventure={adventure} denYear={denYear} status={status} />}
          illustration="signpost">
          <HeroTitle title={adventure.name} />
          <HeroDetail
            icon={PawPrint}
            text={joinDetails(
              formatDen(den),
              t(
                adventure.isRequired
                  ? 'progress.adventure.required'
                  : 'progress.adventure.elective',
              ),
            )}
          />
        </HeroIllustrated>
        {content ? (
          <>
            <Section title={t('progress.adventure.requirements')}>
              <CardRows>
                {listRequirements(adventure).map((requirement) => (
                  <RowDenRequirement
                    detail={requirement.isAtHome ? t('adventures.atHome') : ''}
                    key={requirement.id}
                    leading={
                      <TileText
                        size={30}
                        text={String(requirement.number)}
                        tone={
                          entry?.finishedRequirementIds.includes(requirement.id)
                            ? 'success'
                            : 'neutral'
                        }
                      />
                    }
                    onSetCredit={setCredit}
                    requirement={requirement}
                    scouts={scouts}
                  />
                ))}
              </CardRows>
            </Section>
            <SectionsAdventurePlans adventure={adventure} meetings={denYear.meetings} />
            <TextAdventureSource adventure={content} />
          </>
        ) : (
          <AppText color="textMuted">{t('progress.adventure.rangeHelp')}</AppText>
        )}
      </ScreenScroll>
    </ScreenLayout>
  )
}
