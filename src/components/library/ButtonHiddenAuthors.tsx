import EyeOff from 'lucide-react-native/icons/eye-off'
import { useTranslation } from 'react-i18next'

import { useAppSelector } from '../../redux/hooks'
import ButtonLink from '../kit/ButtonLink'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalHiddenAuthors from './ModalHiddenAuthors'

type Props = { onUnhide: () => void }

export default function ButtonHiddenAuthors(props: Props): React.ReactElement | null {
  const { t } = useTranslation()
  const showSheet = useShowSheet()
  const count = useAppSelector((state) => state.library.hiddenAuthors.length)

  function showAuthors(): void {
    showSheet((close) => <ModalHiddenAuthors onClose={close} onUnhide={props.onUnhide} />)
  }

  return count > 0 ? (
    <ButtonLink icon={EyeOff} label={t('library.hide.count', { count })} onPress={showAuthors} />
  ) : null
}
