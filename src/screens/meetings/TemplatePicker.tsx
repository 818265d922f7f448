import type { StaticScreenProps } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import ButtonAction from '../../components/kit/ButtonAction'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ListTemplates from '../../components/meetings/ListTemplates'
import { useCreateMeeting } from '../../components/meetings/useCreateMeeting'

type Props = StaticScreenProps<{ eventId: string } | undefined>

export default function TemplatePicker(props: Props): React.ReactElement {
  const eventId = props.route.params?.eventId
  const { t } = useTranslation()
  const createMeeting = useCreateMeeting()
  return (
    <ScreenLayout
      footer={
        <ButtonAction
          flexGrow
          label={t('meetings.templates.startBlank')}
          onPress={() => createMeeting({ eventId })}
          variant="tonal"
        />
      }
      title={t('meetings.tabs.templates')}>
      <ListTemplates eventId={eventId} />
    </ScreenLayout>
  )
}
