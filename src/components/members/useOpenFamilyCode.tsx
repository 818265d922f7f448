import { useNavigation } from '@react-navigation/native'

import type { Membership } from '../../generated/api'
import { useAppDispatch } from '../../redux/hooks'
import { pendingFamilyCodeChanged } from '../../redux/packs/packsSlice'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalFamilyCode from './ModalFamilyCode'

/** Returns a function that opens MyFamily, and asks to link with `familyCode` unless it is the member's own. */
export function useOpenFamilyCode(): (membership: Membership, familyCode: string) => void {
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const showSheet = useShowSheet()
  return ({ familyCode: ownCode, pack }, familyCode) => {
    const isOwnCode = familyCode === ownCode
    dispatch(pendingFamilyCodeChanged(isOwnCode ? '' : familyCode))
    navigation.navigate('MyFamily', { packId: pack.id })
    if (!isOwnCode) {
      showSheet<boolean>((close) => <ModalFamilyCode onClose={close} packId={pack.id} />)
    }
  }
}
