import Backpack from 'lucide-react-native/icons/backpack'
import { useTranslation } from 'react-i18next'

import { selectGearSources } from '../../redux/campouts/campoutSelectors'
import { useAppSelector } from '../../redux/hooks'
import ButtonAction from '../kit/ButtonAction'
import StateMessage from '../kit/StateMessage'
import { useGearActions } from './useGearActions'

type Props = { campoutId: string }

export default function StateNoGear(props: Props): React.ReactElement {
  const { campoutId } = props
  const { t } = useTranslation()
  const { addAction, copyAction, starterAction } = useGearActions(campoutId)
  const canCopy = useAppSelector((state) => selectGearSources(state, campoutId).length > 0)
  return (
    <StateMessage
      icon={Backpack}
      message={t('campouts.gear.emptyMessage')}
      title={t('campouts.gear.emptyTitle')}
      tone="success">
      <ButtonAction {...starterAction} variant="tonal" />
      {canCopy && <ButtonAction {...copyAction} variant="tonal" />}
      <ButtonAction {...addAction} variant="plain" />
    </StateMessage>
  )
}
