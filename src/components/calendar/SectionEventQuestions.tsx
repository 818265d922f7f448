import { useTranslation } from 'react-i18next'

import { useAppSelector } from '../../redux/hooks'
import { selectIsParent } from '../../redux/packs/packSelectors'
import ButtonMessageLeader from '../chat/ButtonMessageLeader'
import AppText from '../kit/AppText'
import Card from '../kit/Card'
import Section from '../kit/Section'

export default function SectionEventQuestions(): React.ReactElement | null {
  const { t } = useTranslation()
  const isParent = useAppSelector(selectIsParent)
  return isParent ? (
    <Section title={t('calendar.detail.questionsTitle')}>
      <Card>
        <AppText color="textMuted">{t('calendar.detail.questionsMessage')}</AppText>
        <ButtonMessageLeader />
      </Card>
    </Section>
  ) : null
}
