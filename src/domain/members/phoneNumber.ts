import { MIN_PHONE_DIGIT_COUNT } from '../limits'

/** A phone number is optional, so blank text is valid. */
export function isPhoneNumberValid(text: string): boolean {
  const number = text.trim()
  const digitCount = number.replace(/\D/g, '').length
  return number === '' || (digitCount >= MIN_PHONE_DIGIT_COUNT && /^\+?[\d ().-]+$/.test(number))
}

/** Removes the invisible marks and typographic dashes of a number pasted from a contacts app. */
export function normalizePhoneNumber(text: string): string {
  return text
    .replace(/[\u200e\u200f\u202a-\u202e]/g, '')
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/\s/g, ' ')
}

export function buildPhoneUrl(scheme: 'sms' | 'tel', phoneNumber: string): string {
  return `${scheme}:${phoneNumber.replace(/[^\d+]/g, '')}`
}
