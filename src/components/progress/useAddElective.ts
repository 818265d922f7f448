import { useNavigation } from '@react-navigation/native'

import type { DenYear } from '../../domain/progress/denYear'
import { useAppDispatch } from '../../redux/hooks'
import { chooseElectives } from '../../redux/progress/progressThunks'
import { usePickElective } from './usePickElective'

/** Returns a function that asks for an elective, adds it to the den's year and opens its page. */
export function useAddElective({ adventures, den, rank }: DenYear): () => Promise<void> {
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const pickElective = usePickElective(rank)
  return async () => {
    const elective = await pickElective(adventures.map(({ adventure }) => adventure))
    if (elective) {
      dispatch(chooseElectives(den.id, [elective.id]))
      navigation.navigate('AdventureDetail', { adventureId: elective.id, denId: den.id })
    }
  }
}
