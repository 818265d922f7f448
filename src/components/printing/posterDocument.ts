import { buildInviteLink, formatInviteCode } from '../../domain/packs/inviteCode'
import { html } from '../../domain/printing/html'
import { createDocument, type PrintDocument } from '../../domain/printing/layout'
import { renderQrCode } from '../../domain/printing/qrCode'
import type { Pack } from '../../generated/api'
import { i18n } from '../../global/translations/i18n'
import { formatPackNumber } from '../packs/formatPackName'

type PosterSource = {
  appLinkOrigin: string
  inviteCode: string
  pack: Pick<Pack, 'name' | 'number'>
}

export function createPosterDocument(source: PosterSource): PrintDocument {
  const { appLinkOrigin, inviteCode, pack } = source
  const link = buildInviteLink(appLinkOrigin, inviteCode)
  const title = i18n.t('printing.poster.heading', { pack: formatPackNumber(pack) })
  const body = html`<div class="poster">
    <p class="overline">${pack.name}</p>
    <h1>${title}</h1>
    <p>${i18n.t('printing.poster.message')}</p>
    ${renderQrCode(link, i18n.t('packs.invite.qrCode'))}
    <p class="overline"><small>${i18n.t('packs.invite.code')}</small></p>
    <p class="code">${formatInviteCode(inviteCode)}</p>
    <ol>
      <li>${i18n.t('printing.poster.scanStep')}</li>
      <li>${i18n.t('printing.poster.installStep')}</li>
      <li>${i18n.t('printing.poster.joinStep')}</li>
    </ol>
    <p><small>${link}</small></p>
    <p><small>${i18n.t('printing.poster.adultsOnly')}</small></p>
  </div>`
  return createDocument({ body, fileName: 'join-poster', title })
}
