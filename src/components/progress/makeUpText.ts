import { findMakeUpText } from '../../domain/adventures/adventurePlans'
import type { MakeUp } from '../../domain/progress/makeUps'
import type { AdventureRequirement } from '../../domain/progress/requirements'
import { i18n } from '../../global/translations/i18n'
import { formatRequirementName } from './progressDisplay'

/** A message for one family. It is built from that scout's make-up alone, so it names no other. */
export function formatMakeUpMessage({ atHome, missed, scout }: MakeUp): string {
  return formatMessage(i18n.t('progress.message.missed', { name: scout.firstName }), [
    ...missed,
    ...atHome,
  ])
}

/** A message for all of a den's families, with no names. */
export function formatAtHomeMessage(requirements: readonly AdventureRequirement[]): string {
  return formatMessage(i18n.t('progress.message.atHome'), requirements)
}

function formatMessage(opening: string, requirements: readonly AdventureRequirement[]): string {
  const paragraphs = requirements.map((requirement) => {
    const { adventure, label, number } = requirement
    return `${formatRequirementName(requirement)}\n${findMakeUpText(adventure.id, number) ?? label}`
  })
  return [opening, ...paragraphs, i18n.t('progress.message.closing')].join('\n\n')
}
