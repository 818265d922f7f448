import { useTranslation } from 'react-i18next'

import ScreenMissing from '../layout/ScreenMissing'

export default function ScreenMeetingMissing(): React.ReactElement {
  const { t } = useTranslation()
  return (
    <ScreenMissing message={t('meetings.missing.message')} title={t('meetings.missing.title')} />
  )
}
