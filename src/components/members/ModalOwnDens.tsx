import isEqual from 'fast-deep-equal'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { Membership } from '../../generated/api'
import { selectFeed } from '../../redux/feeds/feedSelectors'
import { useAppSelector } from '../../redux/hooks'
import { updateOwnDens } from '../../redux/packs/packThunks'
import ModalRequestForm from '../account/ModalRequestForm'
import type { CloseSheet } from '../sheets/useShowSheet'
import InputOwnDens from './InputOwnDens'

type Props = { membership: Membership; onClose: CloseSheet<boolean> }

export default function ModalOwnDens(props: Props): React.ReactElement {
  const { membership, onClose } = props
  const { t } = useTranslation()
  const feed = useAppSelector(selectFeed)
  const [dens, setDens] = useState(membership.dens)
  const isDirty = !isEqual(dens, membership.dens)
  return (
    <ModalRequestForm
      canSubmit={isDirty}
      isDirty={isDirty}
      onClose={onClose}
      request={updateOwnDens(membership.pack.id, dens)}
      submitLabel={t('common.save')}
      title={t('members.dens.title')}>
      <InputOwnDens
        extraChoices={feed?.events.flatMap((event) => event.dens)}
        onChange={setDens}
        value={dens}
      />
    </ModalRequestForm>
  )
}
