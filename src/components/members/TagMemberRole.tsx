import { useTranslation } from 'react-i18next'

import type { ListedRole } from '../../domain/members/memberList'
import type { Tone } from '../../global/theme/colors'
import Tag from '../kit/Tag'

type Props = { role: ListedRole }

const ROLE_TONES: Record<ListedRole, Tone> = {
  coleader: 'teal',
  leader: 'primary',
  left: 'warning',
  parent: 'neutral',
  removed: 'danger',
}

export default function TagMemberRole(props: Props): React.ReactElement {
  const { role } = props
  const { t } = useTranslation()
  return <Tag label={t(`members.roles.${role}`)} tone={ROLE_TONES[role]} />
}
