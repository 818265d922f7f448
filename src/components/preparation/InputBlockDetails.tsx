import Award from 'lucide-react-native/icons/award'
import ListTodo from 'lucide-react-native/icons/list-todo'
import Plus from 'lucide-react-native/icons/plus'
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { type Adventure, ADVENTURES } from '../../domain/adventures/adventures'
import { sortBy } from '../../domain/collections'
import { listDens } from '../../domain/dens/denDirectory'
import { MAX_STEPS_PER_BLOCK, MAX_SUPPLIES_PER_BLOCK } from '../../domain/limits'
import type { BlockDetails } from '../../domain/meetings/blocks'
import type { ResolvedMeeting } from '../../domain/meetings/meeting'
import type { Advancement } from '../../domain/progress/advancements'
import type { PreparationStep, Supply } from '../../generated/api'
import { selectDenDirectory } from '../../redux/dens/denSelectors'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { toastShown } from '../../redux/toast/toastSlice'
import FormField from '../forms/FormField'
import ButtonLink from '../kit/ButtonLink'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalAdventureSearch from './ModalAdventureSearch'
import ModalRequirements from './ModalRequirements'
import ModalStep from './ModalStep'
import ModalSupply from './ModalSupply'
import { formatQuantity, formatStepTiming } from './preparationDisplay'
import { listRequirementLabels } from './requirementLabels'
import RowBlockDetail from './RowBlockDetail'

type Props = {
  /** The adventures of its dens are offered first. */
  meeting?: ResolvedMeeting
  onChange: <Field extends keyof BlockDetails>(field: Field, items: BlockDetails[Field]) => void
  value: BlockDetails
}

/** Edits a block's requirements, supplies and preparation. */
export default function InputBlockDetails(props: Props): React.ReactElement {
  const { meeting, onChange } = props
  const { preparation, requirements, supplies } = props.value
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const showSheet = useShowSheet()
  const directory = useAppSelector(selectDenDirectory)

  async function addRequirements(): Promise<void> {
    const dens = meeting?.event ? listDens(directory, meeting.event.denIds, meeting.date) : []
    const adventures = sortBy(ADVENTURES, ({ rank }) =>
      dens.some((den) => den.rank === rank) ? 0 : 1,
    )
    const adventure = await showSheet<Adventure>((close) => (
      <ModalAdventureSearch
        adventures={adventures}
        onClose={close}
        title={t('preparation.requirements.chooseAdventure')}
      />
    ))
    if (adventure) {
      await editRequirements(adventure)
    }
  }

  async function editRequirements(adventure: Advancement): Promise<void> {
    const requirementIds = await showSheet<string[]>((close) => (
      <ModalRequirements adventure={adventure} onClose={close} requirementIds={requirements} />
    ))
    if (requirementIds) {
      onChange('requirements', requirementIds)
    }
  }

  /** An `index` past the end adds a supply. */
  async function editSupply(index: number): Promise<void> {
    if (index >= MAX_SUPPLIES_PER_BLOCK) {
      dispatch(toastShown(t('preparation.limits.supplies', { limit: MAX_SUPPLIES_PER_BLOCK })))
      return
    }
    const supply = await showSheet<Supply>((close) => (
      <ModalSupply onClose={close} supply={supplies[index]} />
    ))
    if (supply) {
      onChange('supplies', replaceItem(supplies, index, [supply]))
    }
  }

  /** An `index` past the end adds a step. */
  async function editStep(index: number): Promise<void> {
    if (index >= MAX_STEPS_PER_BLOCK) {
      dispatch(toastShown(t('preparation.limits.preparation', { limit: MAX_STEPS_PER_BLOCK })))
      return
    }
    const step = await showSheet<PreparationStep>((close) => (
      <ModalStep onClose={close} step={preparation[index]} />
    ))
    if (step) {
      onChange('preparation', replaceItem(preparation, index, [step]))
    }
  }

  return (
    <FormField label={t('preparation.blockDetails')}>
      {listRequirementLabels(requirements).map(({ adventure, label }) => (
        <RowBlockDetail
          detail={t(`dens.ranks.${adventure.rank}`)}
          icon={Award}
          key={adventure.id}
          onPress={() => editRequirements(adventure)}
          onRemove={() =>
            onChange(
              'requirements',
              requirements.filter((id) => !id.startsWith(`${adventure.id}:`)),
            )
          }
          title={label}
          tone="purple"
        />
      ))}
      {supplies.map((supply, index) => (
        <RowBlockDetail
          detail={formatQuantity([supply])}
          icon={ShoppingBasket}
          key={index}
          onPress={() => editSupply(index)}
          onRemove={() => onChange('supplies', replaceItem(supplies, index, []))}
          title={supply.name}
          tone="teal"
        />
      ))}
      {preparation.map((step, index) => (
        <RowBlockDetail
          detail={formatStepTiming(step)}
          icon={ListTodo}
          key={index}
          onPress={() => editStep(index)}
          onRemove={() => onChange('preparation', replaceItem(preparation, index, []))}
          title={step.text}
          tone="orange"
        />
      ))}
      <View style={styles.links}>
        <ButtonLink
          accessibilityLabel={t('preparation.requirements.add')}
          icon={Plus}
          label={t('preparation.requirements.link')}
          onPress={addRequirements}
        />
        <ButtonLink
          accessibilityLabel={t('preparation.supply.add')}
          icon={Plus}
          label={t('preparation.supply.link')}
          onPress={() => editSupply(supplies.length)}
        />
        <ButtonLink
          accessibilityLabel={t('preparation.step.add')}
          icon={Plus}
          label={t('preparation.doAhead')}
          onPress={() => editStep(preparation.length)}
        />
      </View>
    </FormField>
  )
}

function replaceItem<Item>(items: readonly Item[], index: number, replacements: Item[]): Item[] {
  return [...items.slice(0, index), ...replacements, ...items.slice(index + 1)]
}

const styles = StyleSheet.create({
  links: { columnGap: 16, flexDirection: 'row', flexWrap: 'wrap' },
})
