import { useTranslation } from 'react-i18next'

import { selectChatOverview } from '../../redux/chat/chatSelectors'
import { useAppSelector } from '../../redux/hooks'
import Section from '../kit/Section'
import CardAdmissions from './CardAdmissions'

export default function SectionAdmissions(): React.ReactElement | null {
  const { t } = useTranslation()
  const { pendingAdmissions } = useAppSelector(selectChatOverview)
  return pendingAdmissions.length > 0 ? (
    <Section title={t('chat.den.title')}>
      <CardAdmissions />
    </Section>
  ) : null
}
