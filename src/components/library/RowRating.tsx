import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { MIN_TOUCH_TARGET } from '../../global/theme/metrics'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { rateItem } from '../../redux/library/libraryThunks'
import { selectIsOffline } from '../../redux/status/statusSlice'
import { useAccountGate } from '../account/useAccountGate'
import { useRequest } from '../hooks/useRequest'
import AppText from '../kit/AppText'
import BannerError from '../kit/BannerError'
import Column from '../kit/Column'
import { layoutStyles } from '../kit/layoutStyles'
import Row from '../kit/Row'
import TouchArea from '../kit/TouchArea'
import IconStar from './IconStar'

const STAR_VALUES = [1, 2, 3, 4, 5]

type Props = { itemId: string; title: string }

/** Shows and sets the user's own rating of an item. */
export default function RowRating(props: Props): React.ReactElement {
  const { itemId, title } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { requireAdult } = useAccountGate()
  const { errorMessage, isPending, runRequest } = useRequest()
  const isOffline = useAppSelector(selectIsOffline)
  const savedStars = useAppSelector((state) => state.library.ratings[itemId]?.ownStars ?? 0)
  const [pendingStars, setPendingStars] = useState(0)
  const shownStars = isPending ? pendingStars : savedStars

  async function submitRating(stars: number): Promise<void> {
    setPendingStars(stars)
    if (await requireAdult()) {
      await dispatch(rateItem(itemId, stars))
    }
  }

  return (
    <Column gap={2} style={styles.container}>
      <AppText numberOfLines={2} variant="itemTitle">
        {title}
      </AppText>
      <Row aria-label={title} gap={0} role="radiogroup" style={styles.stars}>
        {STAR_VALUES.map((stars) => (
          <TouchArea
            aria-checked={stars === savedStars}
            aria-label={t('library.rating.stars', { count: stars })}
            disabled={isOffline || isPending}
            key={stars}
            onPress={() => runRequest(() => submitRating(stars))}
            role="radio"
            style={[layoutStyles.center, styles.star, (isOffline || isPending) && styles.dimmed]}>
            <IconStar isFilled={stars <= shownStars} size={26} />
          </TouchArea>
        ))}
      </Row>
      {isOffline && (
        <AppText color="textMuted" variant="detail">
          {t('library.rating.offline')}
        </AppText>
      )}
      <BannerError message={errorMessage} />
    </Column>
  )
}

const styles = StyleSheet.create({
  container: { paddingBottom: 8, paddingHorizontal: 14, paddingTop: 14 },
  dimmed: { opacity: 0.5 },
  star: { height: MIN_TOUCH_TARGET, width: MIN_TOUCH_TARGET },
  stars: { marginHorizontal: -8 },
})
