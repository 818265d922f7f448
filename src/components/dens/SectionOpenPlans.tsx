import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { DatedDen } from '../../domain/dens/denDirectory'
import { joinDetails } from '../../domain/text'
import { useAppSelector } from '../../redux/hooks'
import { selectYearContext } from '../../redux/yearPlan/yearPlanSelectors'
import ButtonLink from '../kit/ButtonLink'
import CardRows from '../kit/CardRows'
import RowItem from '../kit/RowItem'
import Section from '../kit/Section'
import TileIcon from '../kit/TileIcon'
import { getAdventureIcon } from '../progress/progressDisplay'
import { useCreatePlanMeeting } from '../yearPlan/useCreatePlanMeeting'
import { formatPart } from '../yearPlan/yearPlanDisplay'
import { formatDen, getRankTone } from './denDisplay'

const COLLAPSED_ROW_COUNT = 3

type Props = { den: DatedDen; eventId: string | undefined; year: number }

/** The built-in plans of the adventures that a den has neither finished nor planned. */
export default function SectionOpenPlans(props: Props): React.ReactElement | null {
  const { den, eventId, year } = props
  const { t } = useTranslation()
  const navigation = useNavigation()
  const createPlanMeeting = useCreatePlanMeeting()
  const parts = useAppSelector((state) => selectYearContext(state, den.id, year)?.openParts)
  const [isExpanded, setIsExpanded] = useState(false)
  if (!parts?.length) {
    return null
  }
  const shownParts = isExpanded ? parts : parts.slice(0, COLLAPSED_ROW_COUNT)
  return (
    <Section
      action={
        <ButtonLink
          label={t('yearPlan.picker.planYear')}
          onPress={() => navigation.navigate('YearPlanner', { denId: den.id, year })}
        />
      }
      title={t('yearPlan.picker.openPlans', { den: formatDen(den) })}
      variant="overline">
      <CardRows>
        {shownParts.map((part) => (
          <RowItem
            detail={joinDetails(
              formatPart(part),
              !part.adventure.isRequired && t('preparation.requirements.elective'),
            )}
            key={part.plan.id}
            leading={
              <TileIcon icon={getAdventureIcon(part.adventure)} tone={getRankTone(den.rank)} />
            }
            onPress={() => createPlanMeeting(part.plan.id, { denId: den.id, eventId })}
            title={part.plan.title}
          />
        ))}
        {shownParts.length < parts.length && (
          <RowItem
            onPress={() => setIsExpanded(true)}
            title={t('yearPlan.picker.showMore', { count: parts.length - shownParts.length })}
            titleColor="primary"
            trailing={null}
          />
        )}
      </CardRows>
    </Section>
  )
}
