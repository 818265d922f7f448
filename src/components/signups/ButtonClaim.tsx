import Check from 'lucide-react-native/icons/check'
import { useTranslation } from 'react-i18next'

import type { ResolvedFamilySheet } from '../../domain/responses/sheets'
import { useAppSelector } from '../../redux/hooks'
import { selectIsOffline } from '../../redux/status/statusSlice'
import { formatSheetTitle } from '../calendar/formatShift'
import { useClockFormat } from '../hooks/useClockFormat'
import ButtonAction from '../kit/ButtonAction'
import { useOwnClaim } from './useOwnClaim'

type Props = { sheet: ResolvedFamilySheet }

export default function ButtonClaim(props: Props): React.ReactElement {
  const { sheet } = props
  const { t } = useTranslation()
  const item = formatSheetTitle(sheet, useClockFormat())
  const { isPending, toggleClaim } = useOwnClaim(sheet)
  const isOffline = useAppSelector(selectIsOffline)
  const labelKey = sheet.hasOwnClaim ? 'signedUp' : 'signUp'
  return (
    <ButtonAction
      accessibilityLabel={t(`responses.claim.${labelKey}Label`, { item })}
      icon={sheet.hasOwnClaim ? Check : undefined}
      isCompact
      isDisabled={isOffline}
      isLoading={isPending}
      label={t(`responses.claim.${labelKey}`)}
      onPress={toggleClaim}
      variant={sheet.hasOwnClaim ? 'successTonal' : 'primary'}
    />
  )
}
