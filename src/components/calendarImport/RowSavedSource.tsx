import Ellipsis from 'lucide-react-native/icons/ellipsis'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Unlink from 'lucide-react-native/icons/unlink'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { getUrlHost } from '../../domain/calendarImport/calendarUrl'
import { joinDetails } from '../../domain/text'
import { formatDate } from '../../domain/time/formatting'
import { convertToLocal } from '../../domain/time/localTime'
import type { CalendarSource } from '../../generated/api'
import { selectPendingChangeCount } from '../../redux/calendarImport/calendarImportSelectors'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectTimeZone } from '../../redux/packs/packSelectors'
import { deleteWithUndo } from '../../redux/planning/planningThunks'
import { useFormatDens } from '../dens/useFormatDens'
import AppText from '../kit/AppText'
import ButtonIcon from '../kit/ButtonIcon'
import Column from '../kit/Column'
import Row from '../kit/Row'
import { rowStyles } from '../kit/RowItem'
import { useShowActions } from '../sheets/useShowActions'

type Props = { onRefresh: () => void; source: CalendarSource }

export default function RowSavedSource(props: Props): React.ReactElement {
  const { onRefresh, source } = props
  const { denIds, lastImportedAt, name, url } = source
  const { t } = useTranslation()
  const formatDens = useFormatDens()
  const dispatch = useAppDispatch()
  const showActions = useShowActions()
  const changeCount = useAppSelector((state) => selectPendingChangeCount(state, source))
  const importDate = convertToLocal(lastImportedAt, useAppSelector(selectTimeZone)).date

  function showMenu(): void {
    showActions(name, [
      {
        detail: t('calendarImport.sources.forgetDetail'),
        icon: Unlink,
        label: t('calendarImport.sources.forget'),
        onPress: () =>
          dispatch(
            deleteWithUndo('calendarSource', [source], t('calendarImport.sources.forgotten')),
          ),
        tone: 'danger',
      },
    ])
  }

  return (
    <Row style={[rowStyles.row, styles.row]}>
      <Column flexGrow gap={1}>
        <AppText numberOfLines={2} variant="itemTitle">
          {name}
        </AppText>
        <AppText color="textMuted" numberOfLines={2} variant="detail">
          {joinDetails(
            url ? getUrlHost(url) : t('calendarImport.sources.file'),
            formatDens(denIds),
          )}
        </AppText>
        <AppText color="textMuted" variant="detail">
          {t('calendarImport.sources.imported', { date: formatDate(importDate, 'full') })}
        </AppText>
        {changeCount > 0 && (
          <AppText color="warning" variant="control">
            {t('calendarImport.pending', { count: changeCount })}
          </AppText>
        )}
      </Column>
      <ButtonIcon
        color="primary"
        icon={RefreshCw}
        label={t('calendarImport.sources.refresh', { name })}
        onPress={onRefresh}
      />
      <ButtonIcon
        color="textMuted"
        icon={Ellipsis}
        label={t('calendarImport.sources.menu', { name })}
        onPress={showMenu}
      />
    </Row>
  )
}

const styles = StyleSheet.create({ row: { gap: 0, paddingRight: 4 } })
