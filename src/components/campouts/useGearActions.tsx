import Copy from 'lucide-react-native/icons/copy'
import House from 'lucide-react-native/icons/house'
import ListChecks from 'lucide-react-native/icons/list-checks'
import Plus from 'lucide-react-native/icons/plus'
import Sun from 'lucide-react-native/icons/sun'
import Tent from 'lucide-react-native/icons/tent'
import { useTranslation } from 'react-i18next'

import { listStarterGear } from '../../domain/campouts/gear'
import { mergeGear } from '../../redux/campouts/campoutThunks'
import { useAppDispatch } from '../../redux/hooks'
import type { SheetAction } from '../sheets/ModalActions'
import { useShowActions } from '../sheets/useShowActions'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalGearCopy from './ModalGearCopy'
import ModalGearCreate from './ModalGearCreate'

const STARTER_LISTS = [
  { icon: Tent, listId: 'tent', tone: 'success' },
  { icon: House, listId: 'cabin', tone: 'orange' },
  { icon: Sun, listId: 'day', tone: 'teal' },
] as const

type GearActions = Record<'addAction' | 'copyAction' | 'starterAction', SheetAction> & {
  /** The menu that `starterAction` opens. */
  starterListActions: SheetAction[]
}

/** The three ways to add gear, as props for a button or a menu. */
export function useGearActions(campoutId: string): GearActions {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const showActions = useShowActions()
  const showSheet = useShowSheet()

  const starterListActions = STARTER_LISTS.map(({ icon, listId, tone }) => {
    const drafts = listStarterGear(listId)
    return {
      detail: t('campouts.gear.itemCount', { count: drafts.length }),
      icon,
      label: t(`campouts.starter.${listId}`),
      onPress: () => dispatch(mergeGear(campoutId, drafts)),
      tone,
    }
  })

  return {
    addAction: {
      icon: Plus,
      label: t('campouts.gear.add'),
      onPress: () =>
        showSheet((close) => <ModalGearCreate campoutId={campoutId} onClose={close} />),
    },
    copyAction: {
      icon: Copy,
      label: t('campouts.gear.copy'),
      onPress: () => showSheet((close) => <ModalGearCopy campoutId={campoutId} onClose={close} />),
    },
    starterAction: {
      icon: ListChecks,
      label: t('campouts.starter.title'),
      onPress: () => showActions(t('campouts.starter.title'), starterListActions),
    },
    starterListActions,
  }
}
