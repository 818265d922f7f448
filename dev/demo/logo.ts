// A 168 x 168 PNG of a paw print on a maple leaf. It is inline because the browser seeds the pack too.
const LOGO_BASE64 = [
  'iVBORw0KGgoAAAANSUhEUgAAAKgAAACoAgMAAAAJJU0nAAAADFBMVEUfWjpnezmwnTf4vjYK7VdrAAADb0lEQVR42u2X',
  'v2/TQBTHv+c6cWgl8FChqhVKBwYYUPgPel06G8Yy0IGhQyX+hOQPYMjAH1AJmNu/oOc/ISOjJYSEqkp4SEVKk3sMTuy7',
  '811zrSgSkt9knT9+9+79umegkUYa+c+FcW80SK2rtsVW7K11LffWuh56o3HHG02YN8qZt1uJuKdWBvjGICIa+bqVKPc0',
  'YB0IPdEY6HiiCcA8Ue5wt9Wtdsca8g4IiIhSYHOJAZtAa360T0tQlhWO2kbEl6DpE6wDQIjDZbbu0LBHRDQJaGq8MsOS',
  '4/AnALReePi1sDEYYbrEgC6VMvGpgkKm/ugyW3N/9BYGTO+kNf97x7ofAzy1srrWxNUq+LxaCkkBljm0hsd6lgPt2IHG',
  'G+Y+Gx0X2gZIQw9Ch619GhRNoBAORjOHVo5E19q2NKSHHACIxkClFegWXYadKlpnZxxgwANdwwHAAXb2UuvTMsEKEQ0g',
  'FkolGBGlaAmth68QyWFERJmKRkSUtQSReuUGRCTfENEE/QrtEtGlIKKBYisBYJ8BtKvPCQcAVmvds3LmzuJpxhQPK1Ja',
  'OCrRaaS4zZavT5UEqExR0fKMq7nqVQ0te+VCThYPV+WSXhm9Kp4kd4Xkglx9rqu96U21b8earWp1TpBPkNVLM6gXao6L',
  'C1vlWtFpbiy4UMu3KkqmVnihMcLYrHIHWrukdLSKLKUxwhihks/GMFlGJ4tydMd4NFqrclzTWk2sx9cdxB1sn/4qu95A',
  'U7ql5KbcFXJXKOk+tu8vUVTXTF+rDGhzS26Wp2EjBX1ec6PmvWcVyobGQGR08Pllru/vkKE+LpVHEDJpCakcS6tuJec5',
  'oxEQEWf2ilEui9GKBACRRsqa1a909XYMAN3L92RGtl6G2XyGdZThN+WzrKjFSj6YV0YpA8P6WX1o1puZYZA5idrRWnx6',
  'LnRim/DtaFaPs7Cjkt8w4ukemFguzh/2JPxqyzRhi5a0JuWWumXPWoJmekl1i4FrHigtWHME1QyuTFrC7VQzuM6g2u4Z',
  'R1At6WXZP7hp8kfsROObGvKdUdxa63VKp5bZM6g1NpzvpXh9ZBtTzdz6DvQlsO/Oq3nmy48oUDwWZUVYA/ubY4GCneiB',
  '1Qfo8z3ljqJXR87f9ODLIhsXNu6ny34W+vKW/wUN2qAN+m/QRhpp5H7kD+EYcnsyASG7AAAAAElFTkSuQmCC',
].join('')

export const LOGO_BYTES = Uint8Array.from(atob(LOGO_BASE64), (character) => character.charCodeAt(0))
