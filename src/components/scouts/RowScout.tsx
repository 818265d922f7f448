import { memo } from 'react'
import { useTranslation } from 'react-i18next'

import { findRank } from '../../domain/scouts/denNames'
import { formatScoutName } from '../../domain/scouts/names'
import type { Scout } from '../../generated/api'
import type { Tone } from '../../global/theme/colors'
import { useAppSelector } from '../../redux/hooks'
import { selectHasUnsentChanges } from '../../redux/planning/planningSelectors'
import { selectIsOffline } from '../../redux/status/statusSlice'
import RowItem from '../kit/RowItem'
import TileInitials from '../kit/TileInitials'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalScout from './ModalScout'

const RANK_TONES: Record<string, Tone> = {
  Lion: 'warning',
  Tiger: 'orange',
  Wolf: 'pink',
  Bear: 'primary',
  Webelos: 'success',
  'Arrow of Light': 'purple',
}

type Props = { scout: Scout }

export default memo(function RowScout(props: Props): React.ReactElement {
  const { scout } = props
  const { t } = useTranslation()
  const showSheet = useShowSheet()
  const isUnsent = useAppSelector(
    (state) => selectIsOffline(state) && selectHasUnsentChanges(state, [scout.id]),
  )
  const tone = RANK_TONES[findRank(scout.den) ?? ''] ?? 'teal'
  const [firstWord] = scout.firstName.split(' ')

  function editScout(): void {
    showSheet((close) => <ModalScout onClose={close} scout={scout} />)
  }

  return (
    <RowItem
      detail={isUnsent ? t('sync.notSentYet') : undefined}
      leading={<TileInitials name={`${firstWord} ${scout.lastInitial}`} tone={tone} />}
      onPress={editScout}
      title={formatScoutName(scout)}
    />
  )
})
