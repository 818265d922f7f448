import type { StaticScreenProps } from '@react-navigation/native'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import { useTranslation } from 'react-i18next'

import { getErrorMessage, hasStatus } from '../../api/ApiError'
import ButtonAction from '../../components/kit/ButtonAction'
import StateLoading from '../../components/kit/StateLoading'
import StateMessage from '../../components/kit/StateMessage'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenMissing from '../../components/layout/ScreenMissing'
import ScreenScroll from '../../components/layout/ScreenScroll'
import { useLibraryItem } from '../../components/library/useLibraryItem'
import ScreenLibraryItem from '../../components/libraryItem/ScreenLibraryItem'

type Props = StaticScreenProps<{ itemId: string; eventId?: string; startsMeeting?: boolean }>

export default function LibraryItemDetail(props: Props): React.ReactElement {
  const { eventId, itemId, startsMeeting = false } = props.route.params
  const { t } = useTranslation()
  const { error, item, reloadItem } = useLibraryItem(itemId)
  if (item) {
    return <ScreenLibraryItem eventId={eventId} item={item} startsMeeting={startsMeeting} />
  }
  if (hasStatus(error, 404)) {
    return (
      <ScreenMissing
        message={t('library.item.missingMessage')}
        title={t('library.item.missingTitle')}
      />
    )
  }
  return (
    <ScreenLayout>
      <ScreenScroll>
        {error ? (
          <StateMessage
            icon={CloudOff}
            message={getErrorMessage(error)}
            title={t('library.item.errorTitle')}
            tone="danger">
            <ButtonAction label={t('common.tryAgain')} onPress={reloadItem} />
          </StateMessage>
        ) : (
          <StateLoading />
        )}
      </ScreenScroll>
    </ScreenLayout>
  )
}
