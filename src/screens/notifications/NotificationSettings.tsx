import { useTranslation } from 'react-i18next'

import { useHasLargeText } from '../../components/hooks/useHasLargeText'
import AppText from '../../components/kit/AppText'
import CardRows from '../../components/kit/CardRows'
import RowSwitch from '../../components/kit/RowSwitch'
import Section from '../../components/kit/Section'
import TileIcon from '../../components/kit/TileIcon'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenScroll from '../../components/layout/ScreenScroll'
import CardNotificationPermission from '../../components/notifications/CardNotificationPermission'
import { NOTIFICATION_STYLES } from '../../components/notifications/notificationStyles'
import { useAppDispatch, useAppSelector } from '../../redux/hooks'
import { notificationKindToggled } from '../../redux/notifications/notificationsSlice'
import { selectIsParent } from '../../redux/packs/packSelectors'

const SECTIONS = [
  {
    name: 'calendar',
    kinds: [
      'event_reminder',
      'event_canceled',
      'event_changed',
      'rsvp_request',
      'checklist_reminder',
      'meeting_published',
      'spot_released',
    ],
  },
  { name: 'chat', kinds: ['announcement', 'group_message', 'direct_message'] },
] as const

export default function NotificationSettings(): React.ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const isParent = useAppSelector(selectIsParent)
  const disabledKinds = useAppSelector((state) => state.notifications.disabledKinds)
  // With large text, "Announcements" is wider than the space between an icon and a switch.
  const showsIcons = !useHasLargeText()
  return (
    <ScreenLayout title={t('notifications.settings.title')}>
      <ScreenScroll>
        <CardNotificationPermission />
        {SECTIONS.map(({ kinds, name }) => (
          <Section key={name} title={t(`notifications.settings.sections.${name}`)}>
            <CardRows>
              {kinds
                .filter((kind) => !isParent || kind !== 'spot_released')
                .map((kind) => (
                  <RowSwitch
                    detail={t(`notifications.kinds.${kind}.detail`)}
                    isOn={!disabledKinds.includes(kind)}
                    key={kind}
                    leading={showsIcons && <TileIcon {...NOTIFICATION_STYLES[kind]} />}
                    onChange={() => dispatch(notificationKindToggled(kind))}
                    title={t(`notifications.kinds.${kind}.title`)}
                  />
                ))}
            </CardRows>
          </Section>
        ))}
        <AppText color="textMuted" variant="detail">
          {t('notifications.settings.footnote')}
        </AppText>
      </ScreenScroll>
    </ScreenLayout>
  )
}
