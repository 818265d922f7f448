import notifee, { AndroidNotificationSetting } from 'react-native-notify-kit'

import type { ExactAlarmService } from '../global/services/Services'
import { notificationStorage } from './notificationStorage'

const HAS_REQUESTED_KEY = 'hasRequestedExactAlarms'

export const exactAlarms: ExactAlarmService = {
  async requestPermission(confirmRationale) {
    const { android } = await notifee.getNotificationSettings()
    const isDenied = android.alarm === AndroidNotificationSetting.DISABLED
    if (!isDenied || (await notificationStorage.getItem(HAS_REQUESTED_KEY))) {
      return
    }
    await notificationStorage.setItem(HAS_REQUESTED_KEY, 'true')
    if (await confirmRationale()) {
      await notifee.openAlarmPermissionSettings()
    }
  },
}
