import { useTranslation } from 'react-i18next'

import type { MakeUp } from '../../domain/progress/makeUps'
import type { AdventureRequirement } from '../../domain/progress/requirements'
import ModalSharePreview, { type ShareVersion } from '../sharing/ModalSharePreview'
import { useShowSheet } from '../sheets/useShowSheet'
import { formatAtHomeMessage, formatMakeUpMessage } from './makeUpText'

type SendHome = {
  sendAtHomeRequirements: (requirements: readonly AdventureRequirement[]) => void
  sendMakeUp: (makeUp: MakeUp) => void
}

/** Previews a message for the share sheet. It is never offered to chat, which the server stores. */
export function useSendHome(): SendHome {
  const { t } = useTranslation()
  const showSheet = useShowSheet()

  function showPreview(version: ShareVersion): void {
    showSheet((close) => (
      <ModalSharePreview onClose={close} title={t('progress.makeUps.send')} versions={[version]} />
    ))
  }

  return {
    sendAtHomeRequirements: (requirements) =>
      showPreview({
        description: t('progress.message.denDescription'),
        label: t('progress.message.denLabel'),
        text: formatAtHomeMessage(requirements),
      }),
    sendMakeUp: (makeUp) =>
      showPreview({
        description: t('progress.message.familyDescription'),
        label: t('progress.message.familyLabel', { name: makeUp.scout.firstName }),
        text: formatMakeUpMessage(makeUp),
      }),
  }
}
