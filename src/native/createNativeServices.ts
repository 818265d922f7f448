import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import Clipboard from '@react-native-clipboard/clipboard'
import { Platform } from 'react-native'

import { createLogger } from '../global/services/Logger'
import type { Services } from '../global/services/Services'
import AndroidDateTimePicker from './AndroidDateTimePicker'
import { calendarDownload } from './calendarDownload'
import { cues } from './cues'
import { exactAlarms } from './exactAlarms'
import { filePicker } from './filePicker'
import { haptics } from './haptics'
import { createIdentityService } from './identity'
import { imagePicker } from './imagePicker'
import IosDateTimePicker from './IosDateTimePicker'
import { keepAwake } from './keepAwake'
import { locale } from './locale'
import { createLocalNotifications } from './localNotifications'
import { network } from './network'
import { notificationPermission } from './notificationPermission'
import { openSocket } from './openSocket'
import { printer } from './printer'
import { createNativePushGateway } from './pushGateway'
import { share } from './share'
import { tokenStorage } from './tokenStorage'

export function createNativeServices(
  origins: Pick<Services, 'apiBaseUrl' | 'appLinkOrigin'>,
): Services {
  const httpAdapter = 'xhr'
  const logger = createLogger(createAsyncStorage('denlight-log'))
  return {
    ...origins,
    calendarDownload,
    clipboard: { copyText: (text) => Clipboard.setString(text) },
    cues,
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    exactAlarms: Platform.OS === 'android' ? exactAlarms : undefined,
    filePicker,
    haptics,
    httpAdapter,
    identity: createIdentityService(logger),
    imagePicker,
    keepAwake,
    locale,
    localNotifications: createLocalNotifications(),
    logger,
    network,
    notificationPermission,
    openSocket,
    printer,
    pushGateway: createNativePushGateway({ apiBaseUrl: origins.apiBaseUrl, httpAdapter }),
    share,
    storage: createAsyncStorage('denlight'),
    tokenStorage,
  }
}
