import { useTranslation } from 'react-i18next'

import ButtonAction from '../../components/kit/ButtonAction'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ListTemplates from '../../components/meetings/ListTemplates'
import { useCreateMeeting } from '../../components/meetings/useCreateMeeting'

export default function TemplatePicker(): React.ReactElement {
  const { t } = useTranslation()
  const createMeeting = useCreateMeeting()
  return (
    <ScreenLayout
      footer={
        <ButtonAction
          grows
          label={t('meetings.templates.startBlank')}
          onPress={createMeeting}
          variant="tonal"
        />
      }
      title={t('meetings.tabs.templates')}>
      <ListTemplates />
    </ScreenLayout>
  )
}
