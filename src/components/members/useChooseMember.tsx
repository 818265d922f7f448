import type { Member } from '../../generated/api'
import ModalSearchList from '../forms/ModalSearchList'
import { useShowSheet } from '../sheets/useShowSheet'
import RowMember from './RowMember'

type ChooseMember = (title: string, candidates: Member[]) => Promise<Member | undefined>

export function useChooseMember(packId: string): ChooseMember {
  const showSheet = useShowSheet()
  return (title, candidates) =>
    showSheet<Member>((close) => (
      <ModalSearchList
        getSearchText={({ displayName }) => displayName}
        items={candidates}
        onDismiss={close}
        renderRow={(member) => <RowMember member={member} onPress={close} packId={packId} />}
        title={title}
      />
    ))
}
