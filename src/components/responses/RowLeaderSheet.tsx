import Check from 'lucide-react-native/icons/check'
import { useTranslation } from 'react-i18next'

import { countOpenSpots } from '../../domain/responses/sheets'
import { joinDetails } from '../../domain/text'
import type { SheetWithClaims } from '../../redux/responses/responseSelectors'
import BarProgress from '../kit/BarProgress'
import Column from '../kit/Column'
import Row from '../kit/Row'
import { rowStyles } from '../kit/RowItem'
import Tag from '../kit/Tag'
import TextPair from '../kit/TextPair'
import TouchArea from '../kit/TouchArea'
import { useShowSheet } from '../sheets/useShowSheet'
import TagUnsent from '../sync/TagUnsent'
import ModalClaims from './ModalClaims'

type Props = { isClosed?: boolean; sheet: SheetWithClaims }

export default function RowLeaderSheet(props: Props): React.ReactElement {
  const { isClosed = false, sheet } = props
  const { cap, claims, id, item } = sheet
  const { t } = useTranslation()
  const showSheet = useShowSheet()
  const openSpotCount = countOpenSpots({ cap, claimCount: claims.length })
  const detail = joinDetails(
    t('common.countOf', { value: claims.length, total: cap }),
    claims.map(({ displayName }) => displayName.split(' ')[0]).join(', '),
  )
  const spotsTag =
    openSpotCount > 0 ? (
      <Tag label={t('responses.sheet.spotsLeft', { count: openSpotCount })} tone="warning" />
    ) : (
      <Tag icon={Check} label={t('responses.sheet.full')} tone="success" />
    )

  function showClaims(): void {
    showSheet((close) => <ModalClaims initialSheet={sheet} isClosed={isClosed} onClose={close} />)
  }

  return (
    <TouchArea onPress={showClaims} style={rowStyles.row}>
      <Column flexGrow gap={6}>
        <Row>
          <TextPair detail={detail} title={item} />
          {isClosed ? <Tag label={t('responses.sheet.closed')} /> : spotsTag}
        </Row>
        <BarProgress fraction={claims.length / cap} />
        <TagUnsent recordIds={[id]} />
      </Column>
    </TouchArea>
  )
}
