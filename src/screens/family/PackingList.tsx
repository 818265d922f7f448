import type { StaticScreenProps } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import AppText from '../../components/kit/AppText'
import BarProgress from '../../components/kit/BarProgress'
import ButtonAction from '../../components/kit/ButtonAction'
import Card from '../../components/kit/Card'
import CardRows from '../../components/kit/CardRows'
import RowCheckbox from '../../components/kit/RowCheckbox'
import ScreenHero from '../../components/layout/ScreenHero'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenMissing from '../../components/layout/ScreenMissing'
import ScreenScroll from '../../components/layout/ScreenScroll'
import { usePackingList } from '../../components/packing/usePackingList'
import { selectFeedEvent } from '../../redux/feeds/feedSelectors'
import { useAppSelector } from '../../redux/hooks'

type Props = StaticScreenProps<{ eventId: string }>

export default function PackingList(props: Props): React.ReactElement {
  const { eventId } = props.route.params
  const { t } = useTranslation()
  const event = useAppSelector((state) => selectFeedEvent(state, eventId))
  const packingList = event?.packingList ?? []
  const { clearPackedItems, packedItems, toggleItem } = usePackingList({ id: eventId, packingList })
  if (!event || packingList.length === 0) {
    return (
      <ScreenMissing
        message={t('events.packing.missingMessage')}
        title={t('events.packing.missingTitle')}
      />
    )
  }
  const progress = { packedCount: packedItems.length, totalCount: packingList.length }
  const progressCard = (
    <Card isRaised>
      <AppText aria-live="polite" variant="title">
        {t('events.packing.progress', progress)}
      </AppText>
      <BarProgress fraction={progress.packedCount / progress.totalCount} />
    </Card>
  )
  return (
    <ScreenLayout hasHero title={t('events.packing.sectionTitle')}>
      <ScreenScroll>
        <ScreenHero card={progressCard}>
          <AppText align="center" color="onHeaderMuted" numberOfLines={2} variant="detail">
            {event.title}
          </AppText>
        </ScreenHero>
        <CardRows>
          {packingList.map((item) => (
            <RowCheckbox
              isChecked={packedItems.includes(item)}
              key={item}
              onChange={() => toggleItem(item)}
              title={item}
            />
          ))}
        </CardRows>
        <AppText align="center" color="textMuted" variant="detail">
          {t('events.packing.note')}
        </AppText>
        {packedItems.length > 0 && (
          <ButtonAction
            label={t('events.packing.uncheckAll')}
            onPress={clearPackedItems}
            variant="plain"
          />
        )}
      </ScreenScroll>
    </ScreenLayout>
  )
}
