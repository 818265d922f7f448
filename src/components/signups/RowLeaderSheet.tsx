import Check from 'lucide-react-native/icons/check'
import { useTranslation } from 'react-i18next'

import { countOpenSpots } from '../../domain/responses/sheets'
import { joinDetails } from '../../domain/text'
import type { SheetWithClaims } from '../../redux/responses/responseSelectors'
import { formatShift } from '../calendar/formatShift'
import { useClockFormat } from '../hooks/useClockFormat'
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
import { useIsSheetOpen } from './useIsSheetOpen'

type Props = {
  /** Set it under a heading that names the job, so that the shift's time is the title. */
  isGrouped?: boolean
  sheet: SheetWithClaims
}

export default function RowLeaderSheet(props: Props): React.ReactElement {
  const { isGrouped, sheet } = props
  const { cap, claims, id, item, shift } = sheet
  const { t } = useTranslation()
  const showSheet = useShowSheet()
  const clock = useClockFormat()
  const isClosed = !useIsSheetOpen(sheet)
  const shiftText = shift && formatShift(shift, clock)
  const openSpotCount = countOpenSpots({ cap, claimCount: claims.length })
  const detail = joinDetails(
    !isGrouped && shiftText,
    t('common.countOf', { value: claims.length, total: cap }),
    claims
      .map(({ displayName, isWriteIn }) => (isWriteIn ? displayName : displayName.split(' ')[0]))
      .join(', '),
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
          <TextPair
            detail={detail}
            title={(isGrouped && shiftText) || item}
            trailing={isClosed ? <Tag label={t('responses.sheet.closed')} /> : spotsTag}
          />
        </Row>
        <BarProgress fraction={claims.length / cap} />
        <TagUnsent recordIds={[id]} />
      </Column>
    </TouchArea>
  )
}
