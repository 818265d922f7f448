import CheckCheck from 'lucide-react-native/icons/check-check'
import { useTranslation } from 'react-i18next'

import { filterReach, type HouseholdReach, type NoticeSubject } from '../../domain/notices/reach'
import { i18n } from '../../global/translations/i18n'
import CardRows from '../kit/CardRows'
import RowItem from '../kit/RowItem'
import TileIcon from '../kit/TileIcon'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalReached from './ModalReached'

type Props = { rows: readonly HouseholdReach[]; subject: NoticeSubject }

/** Counts the families who know, and opens their list. */
export default function CardReached(props: Props): React.ReactElement | null {
  const { rows, subject } = props
  const { t } = useTranslation()
  const showSheet = useShowSheet()
  const seenCount = filterReach(rows, 'seen').length
  const toldRows = filterReach(rows, 'told')

  function showList(): void {
    showSheet((close) => <ModalReached onClose={close} subject={subject} />)
  }

  return seenCount + toldRows.length > 0 ? (
    <CardRows>
      <RowItem
        detail={toldRows.length > 0 ? formatToldCount(toldRows) : undefined}
        leading={<TileIcon icon={CheckCheck} tone="success" />}
        onPress={showList}
        title={t('notices.reached.seenCount', { count: seenCount })}
      />
    </CardRows>
  ) : null
}

function formatToldCount(toldRows: readonly HouseholdReach[]): string {
  const count = toldRows.length
  const [name, ...otherNames] = new Set(toldRows.map(({ leaderName }) => leaderName))
  return name && otherNames.length === 0
    ? i18n.t('notices.reached.toldByCount', { count, name })
    : i18n.t('notices.reached.toldCount', { count })
}
