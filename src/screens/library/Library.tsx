import { useNavigation } from '@react-navigation/native'
import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import ButtonIcon from '../../components/kit/ButtonIcon'
import Segments from '../../components/kit/Segments'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ListLibraryItems from '../../components/library/ListLibraryItems'
import { useNewItemMenu } from '../../components/library/useNewItemMenu'
import { ITEM_KINDS } from '../../domain/library/items'
import type { ItemKind } from '../../generated/api'

export default function Library(): React.ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const showNewItemMenu = useNewItemMenu()
  const [kind, setKind] = useState<ItemKind>('ceremony')
  return (
    <ScreenLayout
      actions={<ButtonIcon icon={Plus} label={t('library.new.title')} onPress={showNewItemMenu} />}
      offlineMessage={t('sync.offlineMessages.saved')}
      segments={
        <Segments
          onChange={setKind}
          options={ITEM_KINDS.map((value) => ({ label: t(`library.tabs.${value}`), value }))}
          value={kind}
        />
      }
      title={t('common.tabs.library')}>
      <ListLibraryItems
        kind={kind}
        onSelect={(itemId) => navigation.navigate('LibraryItemDetail', { itemId })}
        searchedKinds={ITEM_KINDS}
      />
    </ScreenLayout>
  )
}
