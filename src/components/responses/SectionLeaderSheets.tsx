import HandHelping from 'lucide-react-native/icons/hand-helping'
import { useTranslation } from 'react-i18next'

import { useAppSelector } from '../../redux/hooks'
import { selectEventSheets } from '../../redux/responses/responseSelectors'
import ButtonLink from '../kit/ButtonLink'
import CardPrompt from '../kit/CardPrompt'
import CardRows from '../kit/CardRows'
import Section from '../kit/Section'
import { useShowSheet } from '../sheets/useShowSheet'
import ModalSignupEditor from './ModalSignupEditor'
import RowLeaderSheet from './RowLeaderSheet'

type Props = { eventId: string; isOpen: boolean }

export default function SectionLeaderSheets(props: Props): React.ReactElement | null {
  const { eventId, isOpen } = props
  const { t } = useTranslation()
  const showSheet = useShowSheet()
  const sheets = useAppSelector((state) => selectEventSheets(state, eventId))
  if (!isOpen && sheets.length === 0) {
    return null
  }

  function openEditor(): void {
    showSheet((close) => <ModalSignupEditor eventId={eventId} onClose={close} />)
  }

  return (
    <Section
      action={isOpen && <ButtonLink label={t('responses.sheet.add')} onPress={openEditor} />}
      title={t('responses.signups.title')}>
      {sheets.length === 0 ? (
        <CardPrompt
          icon={HandHelping}
          message={t('responses.sheet.emptyMessage')}
          title={t('responses.sheet.emptyTitle')}
        />
      ) : (
        <CardRows>
          {sheets.map((sheet) => (
            <RowLeaderSheet isClosed={!isOpen} key={sheet.id} sheet={sheet} />
          ))}
        </CardRows>
      )}
    </Section>
  )
}
