import PenLine from 'lucide-react-native/icons/pen-line'
import { useTranslation } from 'react-i18next'

import { canToggleClaim } from '../../domain/responses/sheets'
import { joinDetails } from '../../domain/text'
import { selectEvent } from '../../redux/calendar/calendarSelectors'
import { selectFeedSheetsByEventId } from '../../redux/feeds/feedSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectEventSheets, type SheetWithClaims } from '../../redux/responses/responseSelectors'
import { selectIsOffline } from '../../redux/status/statusSlice'
import { formatShift } from '../calendar/formatShift'
import { useClockFormat } from '../hooks/useClockFormat'
import AppText from '../kit/AppText'
import ButtonAction from '../kit/ButtonAction'
import ButtonLink from '../kit/ButtonLink'
import ModalSheet from '../sheets/ModalSheet'
import { useShowSheet } from '../sheets/useShowSheet'
import BannerClaimsOffline from './BannerClaimsOffline'
import ButtonClaim from './ButtonClaim'
import ModalSignupEditor from './ModalSignupEditor'
import ModalWriteIn from './ModalWriteIn'
import RowClaim from './RowClaim'

type Props = { initialSheet: SheetWithClaims; isClosed: boolean; onClose: () => void }

/** Who signed up on one sheet, with the buttons that fill its open spots. */
export default function ModalClaims(props: Props): React.ReactElement {
  const { initialSheet, isClosed, onClose } = props
  const { eventId, id: sheetId } = initialSheet
  const { t } = useTranslation()
  const clock = useClockFormat()
  const showSheet = useShowSheet()
  const isOffline = useAppSelector(selectIsOffline)
  const event = useAppSelector((state) => selectEvent(state, eventId))
  const sheet = useAppSelector(
    (state) => selectEventSheets(state, eventId).find(({ id }) => id === sheetId) ?? initialSheet,
  )
  const feedSheets = useAppSelector((state) => selectFeedSheetsByEventId(state).get(eventId))
  // A sheet enters the feed, and can take claims, once the server has received it.
  const feedSheet = feedSheets?.find(({ id }) => id === sheetId)

  function openEditor(): void {
    onClose()
    if (event) {
      showSheet((close) => <ModalSignupEditor event={event} onClose={close} sheet={sheet} />)
    }
  }

  function openWriteIn(): void {
    showSheet<boolean>((close) => <ModalWriteIn onClose={close} sheet={sheet} />)
  }

  const footer = !isClosed && feedSheet && canToggleClaim(feedSheet) && (
    <>
      {sheet.claims.length < sheet.cap && (
        <ButtonAction
          icon={PenLine}
          isCompact
          isDisabled={isOffline}
          label={t('signups.writeIn.title')}
          onPress={openWriteIn}
          variant="tonal"
        />
      )}
      <ButtonClaim sheet={feedSheet} />
    </>
  )

  return (
    <ModalSheet
      action={<ButtonLink label={t('responses.sheet.edit')} onPress={openEditor} />}
      footer={footer || undefined}
      onDismiss={onClose}
      title={sheet.item}>
      <AppText color="textMuted">
        {joinDetails(
          sheet.shift && formatShift(sheet.shift, clock),
          t('responses.sheet.spotsTaken', { claimCount: sheet.claims.length, count: sheet.cap }),
        )}
      </AppText>
      {sheet.claims.map((claim) => (
        <RowClaim claim={claim} key={claim.id} />
      ))}
      {!isClosed && <BannerClaimsOffline />}
    </ModalSheet>
  )
}
