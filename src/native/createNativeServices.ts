import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import Clipboard from '@react-native-clipboard/clipboard'
import { getTimeZone, uses24HourClock } from 'react-native-localize'

import type { Services } from '../global/services/Services'
import { calendarDownload } from './calendarDownload'
import { cues } from './cues'
import { filePicker } from './filePicker'
import { identity } from './identity'
import { keepAwake } from './keepAwake'
import NativeDateTimePicker from './NativeDateTimePicker'
import { network } from './network'
import { notificationPermission } from './notificationPermission'
import { openSocket } from './openSocket'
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
    keepAwake,
    locale: { getTimeZone, uses24HourClock },
    network,
    notificationPermission,
    openSocket,
    share,
    storage: createAsyncStorage('denlight'),
    tokenStorage,
  }
}
