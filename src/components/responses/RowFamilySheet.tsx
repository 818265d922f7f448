import HandHelping from 'lucide-react-native/icons/hand-helping'
import { useTranslation } from 'react-i18next'

import { canToggleClaim, countOpenSpots } from '../../domain/responses/sheets'
import { joinDetails } from '../../domain/text'
import type { FamilySheet } from '../../generated/api'
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen'
import RowItem from '../kit/RowItem'
import Tag from '../kit/Tag'
import TileIcon from '../kit/TileIcon'
import ButtonClaim from './ButtonClaim'

type Props = {
  /** Names the event, where the row is shown apart from it. */
  eventLabel?: string
  isClosed?: boolean
  sheet: FamilySheet
}

export default function RowFamilySheet(props: Props): React.ReactElement {
  const { eventLabel, isClosed, sheet } = props
  const { t } = useTranslation()
  const isNarrowScreen = useIsNarrowScreen()
  const openSpotCount = isClosed ? 0 : countOpenSpots(sheet)
  const tile = <TileIcon icon={HandHelping} tone={sheet.hasOwnClaim ? 'success' : 'orange'} />
  return (
    <RowItem
      detail={joinDetails(
        eventLabel,
        openSpotCount > 0 && t('responses.sheet.spotsLeft', { count: openSpotCount }),
      )}
      leading={!isNarrowScreen && tile}
      title={sheet.item}
      trailing={
        !isClosed && canToggleClaim(sheet) ? (
          <ButtonClaim sheet={sheet} />
        ) : (
          <Tag label={t(isClosed ? 'responses.sheet.closed' : 'responses.sheet.full')} />
        )
      }
    />
  )
}
