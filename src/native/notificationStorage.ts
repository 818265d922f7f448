import { createAsyncStorage } from '@react-native-async-storage/async-storage'

/** Device-level notification data, which is kept apart from the Redux state. */
export const notificationStorage = createAsyncStorage('denlight-notifications')
