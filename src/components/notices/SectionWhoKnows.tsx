import { useTranslation } from 'react-i18next'

import { useAppSelector, useShallowSelector } from '../../redux/hooks'
import { selectImminentChangedEventIds } from '../../redux/notices/noticeSelectors'
import { selectHouseholdReach } from '../../redux/notices/reachSelectors'
import { useLocalNow } from '../hooks/useLocalNow'
import CardRows from '../kit/CardRows'
import Section from '../kit/Section'
import RowWhoKnows from './RowWhoKnows'
import { useNoticeContent } from './useNoticeContent'

/** On a leader's Home while a family has not heard of a change in the next days. */
export default function SectionWhoKnows(): React.ReactElement | null {
  const { t } = useTranslation()
  const now = useLocalNow()
  const eventIds = useShallowSelector((state) => selectImminentChangedEventIds(state, now))
  const content = useNoticeContent({ eventIds })
  const hasUnreached = useAppSelector((state) =>
    selectHouseholdReach(state, { eventIds })?.some(({ status }) => status === 'unreached'),
  )
  return content && hasUnreached ? (
    <Section title={t('notices.title')}>
      <CardRows>
        <RowWhoKnows eventIds={eventIds} title={content.headline} />
      </CardRows>
    </Section>
  ) : null
}
