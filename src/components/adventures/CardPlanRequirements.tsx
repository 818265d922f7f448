import { useTranslation } from 'react-i18next'

import {
  findPlanAdventure,
  listPlanRequirementIds,
  listPlans,
} from '../../domain/adventures/adventurePlans'
import { formatRequirementId } from '../../domain/adventures/adventures'
import AppText from '../kit/AppText'
import Card from '../kit/Card'
import Column from '../kit/Column'
import Row from '../kit/Row'
import Tag from '../kit/Tag'
import TextAdventureSource from './TextAdventureSource'

type Props = { planId: string }

/** Says where each requirement of the plan's adventure is done. Other library items have none. */
export default function CardPlanRequirements(props: Props): React.ReactElement | null {
  const { planId } = props
  const { t } = useTranslation()
  const adventure = findPlanAdventure(planId)
  if (!adventure) {
    return null
  }
  const plans = listPlans(adventure.id)

  function renderPlanTag(requirementId: string): React.ReactElement {
    const plan = plans.find((entry) => listPlanRequirementIds(entry).includes(requirementId))
    if (!plan) {
      return <Tag label={t('adventures.atHome')} tone="warning" />
    }
    return plan.id === planId ? (
      <Tag label={t('adventures.inThisPlan')} tone="success" />
    ) : (
      <Tag label={t('adventures.inOtherPlan', { title: plan.title })} />
    )
  }

  return (
    <Card>
      <AppText role="heading" variant="itemTitle">
        {t('adventures.requirementsOf', { name: adventure.name })}
      </AppText>
      {adventure.requirements.map(({ label, number }) => (
        <Column gap={4} key={number}>
          <AppText>{`${number}. ${label}`}</AppText>
          <Row>{renderPlanTag(formatRequirementId(adventure.id, number))}</Row>
        </Column>
      ))}
      <TextAdventureSource adventure={adventure} />
    </Card>
  )
}
