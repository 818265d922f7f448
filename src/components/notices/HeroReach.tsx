import { useTranslation } from 'react-i18next'

import { filterReach, type HouseholdReach } from '../../domain/notices/reach'
import AppText from '../kit/AppText'
import BarProgress from '../kit/BarProgress'
import Card from '../kit/Card'
import Row from '../kit/Row'
import ScreenHero from '../layout/ScreenHero'
import type { NoticeContent } from './useNoticeContent'

type Props = { content: NoticeContent; rows: readonly HouseholdReach[] }

export default function HeroReach(props: Props): React.ReactElement {
  const { content, rows } = props
  const { t } = useTranslation()
  const reachedCount = rows.length - filterReach(rows, 'unreached').length
  const card = rows.length > 0 && (
    <Card isRaised>
      <Row accessible aria-live="polite" flexWrap gap={8}>
        <AppText variant="display">
          {t('common.countOf', { total: rows.length, value: reachedCount })}
        </AppText>
        <AppText color="textMuted" variant="detail">
          {t('notices.familiesKnow', { count: rows.length })}
        </AppText>
      </Row>
      <BarProgress color="success" fraction={reachedCount / rows.length} />
      {content.excerpt !== '' && (
        <AppText color="textMuted" numberOfLines={3} variant="detail">
          {content.excerpt}
        </AppText>
      )}
    </Card>
  )
  return (
    <ScreenHero
      card={card}
      offlineMessage={t(content.isUnsent ? 'notices.unsent.offline' : 'notices.offline')}>
      <AppText align="center" color="onHeaderMuted" variant="detail">
        {content.headline}
      </AppText>
    </ScreenHero>
  )
}
