import { Platform } from 'react-native'

import { buildPhoneUrl } from '../../domain/members/phoneNumber'

/** It takes one number, because a group text would show each family the others' numbers. */
export function buildTextUrl(phoneNumber: string, body: string): string {
  const separator = Platform.OS === 'ios' ? '&' : '?'
  return `${buildPhoneUrl('sms', phoneNumber)}${separator}body=${encodeURIComponent(body)}`
}
