import { useTranslation } from 'react-i18next'

import { formatAverageRating, type LibraryItem } from '../../domain/library/items'
import { listItemSupplies } from '../../domain/preparation/checklist'
import { joinDetails } from '../../domain/text'
import { useAppSelector } from '../../redux/hooks'
import { selectIsSharedByUser } from '../../redux/library/librarySelectors'
import { selectActiveMembership } from '../../redux/packs/packSelectors'
import CardStats, { type Stat } from '../kit/CardStats'
import { formatDuration } from '../kit/formatDuration'
import HeroDetail from '../layout/HeroDetail'
import HeroTitle from '../layout/HeroTitle'
import ScreenHero from '../layout/ScreenHero'
import { formatTag } from '../library/formatTag'
import IconStar from '../library/IconStar'
import { formatAuthorName } from '../library/itemDisplay'
import { formatPackNumber } from '../packs/formatPackName'

type Props = { item: LibraryItem }

export default function HeroLibraryItem(props: Props): React.ReactElement {
  const { author, id, kind, minutes, prepMinutes, tags, title } = props.item
  const { t } = useTranslation()
  const rating = useAppSelector((state) => state.library.ratings[id])
  const isSharedByUser = useAppSelector((state) => selectIsSharedByUser(state, id))
  const pack = useAppSelector(selectActiveMembership)?.pack
  const average = formatAverageRating(rating)
  const supplyCount = listItemSupplies(props.item).length
  const isInLibrary = isSharedByUser || author !== undefined
  const stats: (Stat | false)[] = [
    minutes !== null && {
      label: t('library.item.length'),
      value: formatDuration(minutes),
    },
    prepMinutes
      ? { label: t('library.item.prep'), value: formatDuration(prepMinutes) }
      : {
          label: t('library.item.supplyCount', { count: supplyCount }),
          value: String(supplyCount),
        },
    isInLibrary && {
      label: rating?.count
        ? t('library.rating.count', { count: rating.count })
        : t('library.rating.none'),
      leading: <IconStar isFilled={average !== undefined} size={18} />,
      value: average ?? '–',
    },
  ]

  function formatSource(): string {
    if (isSharedByUser) {
      return t('library.item.sharedByYou')
    }
    if (author !== undefined) {
      return t('library.item.byAuthor', { name: formatAuthorName(author) })
    }
    return pack
      ? t('library.item.inPack', { pack: formatPackNumber(pack) })
      : t('library.item.onThisPhone')
  }

  return (
    <ScreenHero card={<CardStats stats={stats.filter((stat) => stat !== false)} />}>
      <HeroTitle title={title} />
      <HeroDetail
        text={joinDetails(t(`library.kinds.${kind}`), ...tags.map(formatTag), formatSource())}
      />
    </ScreenHero>
  )
}
