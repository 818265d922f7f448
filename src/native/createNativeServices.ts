import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import Clipboard from '@react-native-clipboard/clipboard'
import { getTimeZone, uses24HourClock } from 'react-native-localize'

import type { Services } from '../global/services/Services'
import { calendarDownload } from './calendarDownload'
import { cues } from './cues'
import { filePicker } from './filePicker'
import { identity } from './identity'
import { imagePicker } from './imagePicker'
import { keepAwake } from './keepAwake'
import { localNotifications } from './localNotifications'
import NativeDateTimePicker from './NativeDateTimePicker'
import { network } from './network'
import { notificationPermission } from './notificationPermission'
import { openSocket } from './openSocket'
import { printer } from './printer'
import { pushGateway } from './pushGateway'
import { share } from './share'
import { tokenStorage } from './tokenStorage'

export function createNativeServices(
  origins: Pick<Services, 'apiBaseUrl' | 'appLinkOrigin'>,
): Services {
  return {
    ...origins,
    calendarDownload,
    clipboard: { copyText: (text) => Clipboard.setString(text) },
    cues,
    DateTimePicker: NativeDateTimePicker,
    filePicker,
    httpAdapter: 'xhr',
    identity,
    imagePicker,
    keepAwake,
    locale: { getTimeZone, uses24HourClock },
    localNotifications,
    network,
    notificationPermission,
    openSocket,
    printer,
    pushGateway,
    share,
    storage: createAsyncStorage('denlight'),
    tokenStorage,
  }
}
