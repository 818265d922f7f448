import CircleCheck from 'lucide-react-native/icons/circle-check'
import { useTranslation } from 'react-i18next'

import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { selectActiveMembership } from '../../redux/packs/packSelectors'
import { packActivated } from '../../redux/packs/packsSlice'
import { useOpenHome } from '../hooks/useOpenHome'
import ButtonAction from '../kit/ButtonAction'
import StateMessage from '../kit/StateMessage'
import { formatPackNumber } from '../packs/formatPackName'

type Props = { children: React.ReactNode }

/** An active pack hides this phone's own records, so its member is told where to find them. */
export default function StateRestored(props: Props): React.ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const openHome = useOpenHome()
  const pack = useAppSelector(selectActiveMembership)?.pack

  function showPhoneRecords(): void {
    dispatch(packActivated(null))
    openHome()
  }

  return (
    <StateMessage
      icon={CircleCheck}
      message={
        pack
          ? t('backup.restored.messageInPack', { pack: formatPackNumber(pack) })
          : t('backup.restored.message')
      }
      title={t('backup.restored.title')}
      tone="success">
      {props.children}
      {pack && <ButtonAction label={t('backup.restored.showPhone')} onPress={showPhoneRecords} />}
      <ButtonAction
        label={t('common.done')}
        onPress={openHome}
        variant={pack ? 'plain' : 'primary'}
      />
    </StateMessage>
  )
}
