import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'

import { filterReach, type HouseholdReach, type NoticeSubject } from '../../domain/notices/reach'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { setHouseholdTold } from '../../redux/notices/noticeThunks'
import { selectHouseholdReach } from '../../redux/notices/reachSelectors'
import { formatHousehold } from '../households/householdDisplay'
import ButtonLink from '../kit/ButtonLink'
import RowItem from '../kit/RowItem'
import TileInitials from '../kit/TileInitials'
import ModalSheet from '../sheets/ModalSheet'

type Props = { onClose: () => void; subject: NoticeSubject }

export default function ModalReached(props: Props): React.ReactElement {
  const { onClose, subject } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const rows = useAppSelector((state) => selectHouseholdReach(state, subject)) ?? []

  function renderRow(row: HouseholdReach): React.ReactElement {
    const name = formatHousehold(row.household)
    const isTold = row.status === 'told'
    const toldText = row.leaderName
      ? t('notices.reached.toldBy', { name: row.leaderName })
      : t('notices.reached.told')
    return (
      <RowItem
        detail={isTold ? toldText : t('notices.reached.seen')}
        leading={<TileInitials name={name} />}
        title={name}
        trailing={
          isTold && (
            <ButtonLink
              accessibilityLabel={t('notices.reached.undo', { name })}
              label={t('common.undo')}
              onPress={() => dispatch(setHouseholdTold(row, false))}
            />
          )
        }
      />
    )
  }

  return (
    <ModalSheet
      action={<ButtonLink label={t('common.done')} onPress={onClose} />}
      hasOwnScroll
      onDismiss={onClose}
      title={t('notices.reached.title')}>
      <FlatList
        ListEmptyComponent={<RowItem title={t('notices.reached.empty')} titleColor="textMuted" />}
        contentContainerStyle={styles.list}
        data={[...filterReach(rows, 'told'), ...filterReach(rows, 'seen')]}
        keyExtractor={({ household }) => household.id}
        renderItem={({ item }) => renderRow(item)}
      />
    </ModalSheet>
  )
}

const styles = StyleSheet.create({ list: { paddingHorizontal: 6 } })
