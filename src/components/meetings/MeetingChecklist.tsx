import ShoppingBasket from 'lucide-react-native/icons/shopping-basket'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectMeetingScoutCount } from '../../redux/preparation/preparationSelectors'
import { setChecklistItem } from '../../redux/preparation/preparationThunks'
import AppText from '../kit/AppText'
import ButtonAction from '../kit/ButtonAction'
import ButtonLink from '../kit/ButtonLink'
import CardRows from '../kit/CardRows'
import RowCheckbox from '../kit/RowCheckbox'
import RowItem from '../kit/RowItem'
import Section from '../kit/Section'
import StateMessage from '../kit/StateMessage'
import ScreenScroll from '../layout/ScreenScroll'
import { formatQuantity } from '../preparation/preparationDisplay'
import RowStep from '../preparation/RowStep'
import { useAddChecklistItem } from '../preparation/useAddChecklistItem'
import { useChecklist } from '../preparation/useChecklist'
import { useShareSupplies } from '../preparation/useShareSupplies'
import type { MeetingTabProps } from './ListBlocks'

/** The editor's "Get ready" tab. */
export default function MeetingChecklist(props: MeetingTabProps): React.ReactElement {
  const { meeting, renderHeader } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const shareSupplies = useShareSupplies()
  const { addStep, addSupply } = useAddChecklistItem(meeting.id)
  const { steps, supplies } = useChecklist(meeting)
  const scoutCount = useAppSelector((state) => selectMeetingScoutCount(state, meeting))

  if (steps.length === 0 && supplies.length === 0) {
    return (
      <ScreenScroll>
        {renderHeader()}
        <StateMessage
          icon={ShoppingBasket}
          isCompact
          message={t('preparation.empty.message')}
          title={t('preparation.empty.title')}>
          <ButtonAction label={t('preparation.supply.add')} onPress={addSupply} />
          <ButtonAction label={t('preparation.step.add')} onPress={addStep} variant="tonal" />
        </StateMessage>
      </ScreenScroll>
    )
  }
  return (
    <ScreenScroll contentContainerStyle={styles.content}>
      {renderHeader()}
      <Section
        action={
          supplies.length > 0 && (
            <ButtonLink
              label={t('preparation.share.action')}
              onPress={() => shareSupplies(meeting)}
            />
          )
        }
        title={t('preparation.bring', { count: scoutCount })}
        variant="overline">
        <CardRows>
          {supplies.map(({ blockTitles, isChecked, key, name, needs }) => (
            <RowCheckbox
              detail={blockTitles.join(', ')}
              isChecked={isChecked}
              key={key}
              onChange={(value) => dispatch(setChecklistItem(meeting.id, key, value))}
              showsFullText
              title={name}
              trailing={
                <AppText align="right" style={styles.quantity} variant="control">
                  {formatQuantity(needs, scoutCount)}
                </AppText>
              }
            />
          ))}
          <RowItem
            onPress={addSupply}
            title={t('preparation.supply.add')}
            titleColor="primary"
            trailing={null}
          />
        </CardRows>
      </Section>
      <Section
        action={
          <ButtonLink
            accessibilityLabel={t('preparation.step.add')}
            label={t('common.add')}
            onPress={addStep}
          />
        }
        title={t('preparation.doAhead')}
        variant="overline">
        {steps.length > 0 ? (
          <CardRows>
            {steps.map((step) => (
              <RowStep
                key={step.key}
                meeting={meeting}
                onChange={(value) => dispatch(setChecklistItem(meeting.id, step.key, value))}
                step={step}
              />
            ))}
          </CardRows>
        ) : (
          <AppText color="textMuted">{t('preparation.empty.noSteps')}</AppText>
        )}
      </Section>
    </ScreenScroll>
  )
}

const styles = StyleSheet.create({ content: { gap: 0 }, quantity: { maxWidth: '35%' } })
