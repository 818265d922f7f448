import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { unhideAuthor } from '../../redux/library/libraryThunks'
import { selectIsOffline } from '../../redux/status/statusSlice'
import { useRequest } from '../hooks/useRequest'
import BannerError from '../kit/BannerError'
import ButtonLink from '../kit/ButtonLink'
import RowItem from '../kit/RowItem'
import { sheetStyles } from '../sheets/ModalActions'
import ModalSheet from '../sheets/ModalSheet'
import { formatAuthorName } from './itemDisplay'

type Props = { onClose: () => void; onUnhide: () => void }

export default function ModalHiddenAuthors(props: Props): React.ReactElement {
  const { onClose, onUnhide } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const authors = useAppSelector((state) => state.library.hiddenAuthors)
  const isOffline = useAppSelector(selectIsOffline)
  const { errorMessage, isPending, runRequest } = useRequest()

  async function showAuthor(authorId: string): Promise<void> {
    await dispatch(unhideAuthor(authorId))
    onUnhide()
    if (authors.length === 1) {
      onClose()
    }
  }

  return (
    <ModalSheet onDismiss={onClose} title={t('library.hide.listTitle')}>
      <View style={sheetStyles.rows}>
        {authors.map((author) => (
          <RowItem
            key={author.id}
            title={formatAuthorName(author)}
            trailing={
              <ButtonLink
                accessibilityLabel={t('library.hide.showLabel', { name: formatAuthorName(author) })}
                isDisabled={isOffline || isPending}
                label={t('library.hide.show')}
                onPress={() => runRequest(() => showAuthor(author.id))}
              />
            }
          />
        ))}
      </View>
      <BannerError message={errorMessage} />
    </ModalSheet>
  )
}
