import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { useAppDispatch, useAppSelector, useShallowSelector } from '../../redux/hooks'
import { selectIsOwnItem, selectLibraryItem } from '../../redux/library/librarySelectors'
import { prefetchItems } from '../../redux/library/libraryThunks'
import { selectBlocksThatRan } from '../../redux/live/liveSelectors'
import { selectHasSession } from '../../redux/session/sessionSlice'
import CardRows from '../kit/CardRows'
import Section from '../kit/Section'
import RowRating from './RowRating'
import { useLibraryOverview } from './useLibraryOverview'

type Props = { meetingId: string }

/** Asks for a rating of each library item that the meeting used, except the user's own. */
export default function CardRateItems(props: Props): React.ReactElement | null {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const itemIds = useShallowSelector((state) => {
    const blocks = selectBlocksThatRan(state, props.meetingId)
    return [...new Set(blocks.flatMap((block) => block.libraryItemId ?? []))]
  })
  const items = useShallowSelector((state) =>
    itemIds
      .filter((id) => !selectIsOwnItem(state, id))
      .flatMap((id) => selectLibraryItem(state, id) ?? []),
  )
  // Without an account, only browsing the library contacts the server.
  const hasSession = useAppSelector(selectHasSession)
  useLibraryOverview(hasSession)
  useEffect(() => {
    if (hasSession) {
      dispatch(prefetchItems(itemIds))
    }
  }, [dispatch, hasSession, itemIds])

  if (items.length === 0) {
    return null
  }
  return (
    <Section title={t('library.rating.summaryTitle')}>
      <CardRows>
        {items.map(({ id, title }) => (
          <RowRating itemId={id} key={id} title={title} />
        ))}
      </CardRows>
    </Section>
  )
}
