import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import CalendarSearch from 'lucide-react-native/icons/calendar-search'
import CalendarSync from 'lucide-react-native/icons/calendar-sync'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { CalendarSource } from '../../generated/api'
import { useFormatDens } from '../dens/useFormatDens'
import CardRows from '../kit/CardRows'
import RowItem from '../kit/RowItem'
import StateMessage from '../kit/StateMessage'
import TileIcon from '../kit/TileIcon'
import ScreenLayout from '../layout/ScreenLayout'
import ScreenScroll from '../layout/ScreenScroll'

type Props = {
  /** Receives null for a new source. */
  onChoose: (sourceId: string | null) => void
  sources: readonly CalendarSource[]
}

/** Asks whether a calendar is a new version of one of `sources`. */
export default function SourceQuestion(props: Props): React.ReactElement {
  const { onChoose, sources } = props
  const { t } = useTranslation()
  const formatDens = useFormatDens()
  return (
    <ScreenLayout leading="close" title={t('calendarImport.title')}>
      <ScreenScroll contentContainerStyle={styles.content}>
        <View>
          <StateMessage
            icon={CalendarSearch}
            isCompact
            message={t('calendarImport.question.message')}
            title={t('calendarImport.question.title')}
          />
          <CardRows>
            {sources.map(({ denIds, id, name }) => (
              <RowItem
                detail={
                  denIds.length > 0
                    ? t('calendarImport.question.updateDetail', { dens: formatDens(denIds) })
                    : t('calendarImport.question.updateDetailPack')
                }
                key={id}
                leading={<TileIcon icon={CalendarSync} />}
                onPress={() => onChoose(id)}
                title={t('calendarImport.question.update', { name })}
              />
            ))}
            <RowItem
              detail={t('calendarImport.question.separateDetail')}
              leading={<TileIcon icon={CalendarPlus} tone="success" />}
              onPress={() => onChoose(null)}
              title={t('calendarImport.question.separate')}
            />
          </CardRows>
        </View>
      </ScreenScroll>
    </ScreenLayout>
  )
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } })
