import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'

import { formatScoutName } from '../../domain/scouts/names'
import type { RosterScout } from '../../domain/scouts/roster'
import { useAppSelector } from '../../redux/hooks'
import { selectHasUnsentChanges } from '../../redux/planning/planningSelectors'
import { selectIsOffline } from '../../redux/status/statusSlice'
import { getRankTone } from '../dens/denDisplay'
import RowItem from '../kit/RowItem'
import TileInitials from '../kit/TileInitials'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalScout from './ModalScout'

type Props = { scout: RosterScout }

export default memo(function RowScout(props: Props): React.ReactElement {
  const { scout } = props
  const { t } = useTranslation()
  const navigation = useNavigation()
  const showSheet = useShowSheet()
  const isUnsent = useAppSelector(
    (state) => selectIsOffline(state) && selectHasUnsentChanges(state, [scout.id]),
  )
  const tone = getRankTone(scout.den?.rank)
  const [firstWord] = scout.firstName.split(' ')

  function editScout(): void {
    const { den, id: scoutId } = scout
    const openProgress = den?.kindergartenYear
      ? () => navigation.navigate('ScoutDetail', { denId: den.id, scoutId })
      : undefined
    showSheet((close) => <ModalScout onClose={close} onOpenProgress={openProgress} scout={scout} />)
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
