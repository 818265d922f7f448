import { create as createQrCode } from 'qrcode'

import { type Html, html } from './html'

// The QR standard requires a blank border of four modules.
const QUIET_ZONE = 4

export function renderQrCode(text: string, label: string): Html {
  const { data, size } = createQrCode(text, { errorCorrectionLevel: 'Q' }).modules
  const squares = Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  )
  const sideLength = size + 2 * QUIET_ZONE
  const viewBox = [-QUIET_ZONE, -QUIET_ZONE, sideLength, sideLength].join(' ')
  return html`<svg aria-label="${label}" role="img" viewBox="${viewBox}">
    <path d="${squares.join('')}" shape-rendering="crispEdges" />
  </svg>`
}
