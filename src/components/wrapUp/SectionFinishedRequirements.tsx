import { useTranslation } from 'react-i18next'

import { listRankAdventures } from '../../domain/progress/advancements'
import { type AdventureRequirement, listRequirements } from '../../domain/progress/requirements'
import { joinDetails } from '../../domain/text'
import ModalSearchList from '../forms/ModalSearchList'
import { toggleSelection } from '../forms/toggleSelection'
import AppText from '../kit/AppText'
import ButtonLink from '../kit/ButtonLink'
import CardRows from '../kit/CardRows'
import RowCheckbox from '../kit/RowCheckbox'
import RowItem from '../kit/RowItem'
import Section from '../kit/Section'
import { useMeetingBlocks } from '../meetings/useMeetingBlocks'
import { formatRequirementName } from '../progress/progressDisplay'
import { useShowSheet } from '../sheets/useShowSheet'
import type { WrapUpForm } from './useWrapUp'

type Props = { form: WrapUpForm; meetingId: string }

export default function SectionFinishedRequirements(props: Props): React.ReactElement | null {
  const { form, meetingId } = props
  const { finishedRequirements } = form.values
  const { ranks, requirements } = form.preview
  const { t } = useTranslation()
  const showSheet = useShowSheet()
  const blocks = useMeetingBlocks(meetingId)
  if (ranks.length === 0) {
    return null
  }

  function toggleRequirement({ id }: AdventureRequirement): void {
    form.setValues({ finishedRequirements: toggleSelection(finishedRequirements, id) })
  }

  /** The leader remembers a block by its title, so that names its only requirement. */
  function formatTitle({ id, label }: AdventureRequirement): string {
    const block = blocks.find((entry) => entry.requirements.includes(id))
    return block?.requirements.length === 1 ? block.title : label
  }

  function formatDetail(requirement: AdventureRequirement): string {
    const rankName = t(`dens.ranks.${requirement.adventure.rank}`)
    return joinDetails(ranks.length > 1 && rankName, formatRequirementName(requirement))
  }

  async function addRequirement(): Promise<void> {
    const choices = ranks
      .flatMap(listRankAdventures)
      .flatMap(listRequirements)
      .filter((choice) => !choice.isAtHome && !requirements.includes(choice))
    const requirement = await showSheet<AdventureRequirement>((close) => (
      <ModalSearchList
        getSearchText={(choice) => `${formatDetail(choice)} ${choice.label}`}
        items={choices}
        onDismiss={() => close()}
        renderRow={(choice) => (
          <RowItem
            detail={formatDetail(choice)}
            onPress={() => close(choice)}
            showsFullText
            title={choice.label}
            trailing={null}
          />
        )}
        title={t('progress.wrapUp.addRequirement')}
      />
    ))
    if (requirement) {
      toggleRequirement(requirement)
    }
  }

  return (
    <Section
      action={
        <ButtonLink
          accessibilityLabel={t('progress.wrapUp.addRequirement')}
          label={t('common.add')}
          onPress={addRequirement}
        />
      }
      title={t('progress.wrapUp.finished')}>
      {requirements.length === 0 ? (
        <AppText color="textMuted" variant="detail">
          {t('progress.wrapUp.noRequirements')}
        </AppText>
      ) : (
        <CardRows>
          {requirements.map((requirement) => (
            <RowCheckbox
              detail={formatDetail(requirement)}
              isChecked={finishedRequirements.includes(requirement.id)}
              key={requirement.id}
              onChange={() => toggleRequirement(requirement)}
              showsFullText
              title={formatTitle(requirement)}
            />
          ))}
        </CardRows>
      )}
    </Section>
  )
}
