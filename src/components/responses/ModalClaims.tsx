import { useTranslation } from 'react-i18next'

import { canToggleClaim } from '../../domain/responses/sheets'
import { selectFeedSheetsByEventId } from '../../redux/feeds/feedSelectors'
import { useAppSelector } from '../../redux/hooks'
import { selectEventSheets, type SheetWithClaims } from '../../redux/responses/responseSelectors'
import AppText from '../kit/AppText'
import ButtonLink from '../kit/ButtonLink'
import ModalSheet from '../sheets/ModalSheet'
import { useShowSheet } from '../sheets/useShowSheet'
import ButtonClaim from './ButtonClaim'
import ModalSignupEditor from './ModalSignupEditor'
import RowClaim from './RowClaim'

type Props = { initialSheet: SheetWithClaims; isClosed: boolean; onClose: () => void }

/** Who signed up on one sheet, with the leader's own sign-up button. */
export default function ModalClaims(props: Props): React.ReactElement {
  const { initialSheet, isClosed, onClose } = props
  const { eventId, id: sheetId } = initialSheet
  const { t } = useTranslation()
  const showSheet = useShowSheet()
  const sheet = useAppSelector(
    (state) => selectEventSheets(state, eventId).find(({ id }) => id === sheetId) ?? initialSheet,
  )
  const feedSheets = useAppSelector((state) => selectFeedSheetsByEventId(state).get(eventId))
  const feedSheet = feedSheets?.find(({ id }) => id === sheetId)
  const hasClaimButton = !isClosed && feedSheet && canToggleClaim(feedSheet)

  function openEditor(): void {
    onClose()
    showSheet((close) => <ModalSignupEditor eventId={eventId} onClose={close} sheet={sheet} />)
  }

  return (
    <ModalSheet
      action={<ButtonLink label={t('responses.sheet.edit')} onPress={openEditor} />}
      footer={hasClaimButton ? <ButtonClaim sheet={feedSheet} /> : undefined}
      onDismiss={onClose}
      title={sheet.item}>
      <AppText color="textMuted">
        {t('responses.sheet.spotsTaken', { claimCount: sheet.claims.length, count: sheet.cap })}
      </AppText>
      {sheet.claims.map((claim) => (
        <RowClaim claim={claim} key={claim.id} />
      ))}
    </ModalSheet>
  )
}
