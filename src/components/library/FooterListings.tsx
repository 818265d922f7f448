import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useAppSelector } from '../../redux/hooks'
import BannerNotice from '../kit/BannerNotice'
import ButtonAction from '../kit/ButtonAction'
import Column from '../kit/Column'
import StateLoading from '../kit/StateLoading'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalHiddenAuthors from './ModalHiddenAuthors'
import type { SharedPages } from './useSharedPages'

type Props = { pages: SharedPages }

export default function FooterListings(props: Props): React.ReactElement {
  const { errorMessage, isLoading, loadNextPage, reloadPages } = props.pages
  const { t } = useTranslation()
  const showSheet = useShowSheet()
  const hiddenCount = useAppSelector((state) => state.library.hiddenAuthors.length)

  function showHiddenAuthors(): void {
    showSheet((close) => <ModalHiddenAuthors onClose={close} onUnhide={reloadPages} />)
  }

  return (
    <Column style={styles.footer}>
      {isLoading && <StateLoading rowCount={3} />}
      {errorMessage !== undefined && (
        <BannerNotice
          action={{ label: t('common.tryAgain'), onPress: loadNextPage }}
          icon={CircleAlert}
          message={errorMessage}
          title={t('library.list.errorTitle')}
          tone="danger"
        />
      )}
      {hiddenCount > 0 && (
        <ButtonAction
          label={t('library.hide.count', { count: hiddenCount })}
          onPress={showHiddenAuthors}
          variant="plain"
        />
      )}
    </Column>
  )
}

const styles = StyleSheet.create({ footer: { marginTop: 12 } })
