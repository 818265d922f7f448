import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import BannerNotice from '../kit/BannerNotice'
import ButtonAction from '../kit/ButtonAction'
import Column from '../kit/Column'
import StateLoading from '../kit/StateLoading'
import type { SharedPages } from './useSharedPages'

type Props = { pages: SharedPages }

export default function FooterListings(props: Props): React.ReactElement {
  const { errorMessage, isLoading, loadNextPage } = props.pages
  const { t } = useTranslation()
  return (
    <Column style={styles.footer}>
      {isLoading && <StateLoading rowCount={3} />}
      {errorMessage !== undefined && (
        <>
          <BannerNotice
            icon={CircleAlert}
            message={errorMessage}
            title={t('library.list.errorTitle')}
            tone="danger"
          />
          <ButtonAction label={t('common.tryAgain')} onPress={loadNextPage} variant="tonal" />
        </>
      )}
    </Column>
  )
}

const styles = StyleSheet.create({ footer: { marginTop: 12 } })
