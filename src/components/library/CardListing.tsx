import isEqual from 'fast-deep-equal'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { formatAverageRating, type Listing } from '../../domain/library/items'
import { useAppSelector } from '../../redux/hooks'
import { selectIsOwnItem } from '../../redux/library/librarySelectors'
import { selectActivePackId } from '../../redux/packs/packSelectors'
import AppText from '../kit/AppText'
import Card from '../kit/Card'
import Column from '../kit/Column'
import { formatDuration } from '../kit/formatDuration'
import Row from '../kit/Row'
import Tag from '../kit/Tag'
import TextPair from '../kit/TextPair'
import TileIcon from '../kit/TileIcon'
import { formatTag } from './formatTag'
import IconStar from './IconStar'
import { formatAuthorName, getItemStyle } from './itemDisplay'

type Props = { listing: Listing; onSelect: (itemId: string) => void; showsKind: boolean }

export default memo(function CardListing(props: Props): React.ReactElement {
  const { listing, onSelect, showsKind } = props
  const { author, id, minutes, rating, summary, tags, title } = listing
  const { t } = useTranslation()
  const isOwn = useAppSelector((state) => selectIsOwnItem(state, id))
  const owner = useAppSelector(selectActivePackId) === null ? 'phone' : 'pack'
  const average = formatAverageRating(rating)
  return (
    <Card onPress={() => onSelect(id)} style={styles.card}>
      <TileIcon {...getItemStyle(listing)} />
      <Column flexGrow gap={8}>
        <Row>
          <TextPair detail={summary} title={title} />
        </Row>
        <Row flexWrap gap={6}>
          {showsKind && <Tag label={t(`library.kinds.${listing.kind}`)} />}
          {minutes !== null && <Tag label={formatDuration(minutes)} />}
          {isOwn && <Tag label={t(`library.list.owners.${owner}.tag`)} tone="primary" />}
          {!isOwn && author && <Tag label={formatAuthorName(author)} tone="teal" />}
          {author === null && tags[0] !== undefined && <Tag label={formatTag(tags[0])} />}
          {rating && average ? (
            <Row
              aria-label={t('library.rating.summary', { average, count: rating.count })}
              gap={4}
              role="img"
              style={styles.rating}>
              <IconStar size={15} />
              <AppText variant="control">{average}</AppText>
              <AppText color="textMuted" variant="detail">{`(${rating.count})`}</AppText>
            </Row>
          ) : (
            isOwn &&
            !rating && (
              <AppText color="textMuted" style={styles.rating} variant="label">
                {t(`library.list.owners.${owner}.detail`)}
              </AppText>
            )
          )}
        </Row>
      </Column>
    </Card>
  )
}, isEqual)

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  rating: { marginLeft: 'auto' },
})
