import type { DocumentLanguages } from '../../domain/languages/languages'
import { buildInviteLink, formatInviteCode } from '../../domain/packs/inviteCode'
import { type Html, html } from '../../domain/printing/html'
import { createDocument, type PrintDocument } from '../../domain/printing/layout'
import { renderQrCode } from '../../domain/printing/qrCode'
import { joinDetails } from '../../domain/text'
import type { Pack } from '../../generated/api'
import { i18n, runInLanguage } from '../../global/translations/i18n'
import { formatPackNumber } from '../packs/formatPackName'

type PosterSource = {
  appLinkOrigin: string
  inviteCode: string
  pack: Pick<Pack, 'name' | 'number'>
}

/** All of `languages` share one page and one QR code. */
export function createPosterDocument(
  source: PosterSource,
  languages: DocumentLanguages,
): PrintDocument {
  const { appLinkOrigin, inviteCode, pack } = source
  const link = buildInviteLink(appLinkOrigin, inviteCode)

  function formatHeading(): string {
    return i18n.t('printing.poster.heading', { pack: formatPackNumber(pack) })
  }

  function mapLanguages<Result>(format: () => Result): Result[] {
    return languages.map((language) => runInLanguage(language, format))
  }

  const codeLabel = joinDetails(...mapLanguages(() => i18n.t('packs.invite.code')))
  const body = html`<div class="poster ${languages.length > 1 && 'bilingual'}">
    <p class="overline">${pack.name}</p>
    ${mapLanguages(() => html`<h1>${formatHeading()}</h1>`)}
    ${mapLanguages(() => html`<p>${i18n.t('printing.poster.message')}</p>`)}
    ${renderQrCode(link, i18n.t('packs.invite.qrCode'))}
    <p class="overline"><small>${codeLabel}</small></p>
    <p class="code">${formatInviteCode(inviteCode)}</p>
    <div class="poster-steps">${mapLanguages(renderSteps)}</div>
    <p><small>${link}</small></p>
    ${mapLanguages(() => html`<p><small>${i18n.t('printing.poster.adultsOnly')}</small></p>`)}
  </div>`
  return runInLanguage(languages[0], () =>
    createDocument({ body, fileName: 'join-poster', title: formatHeading() }),
  )
}

function renderSteps(): Html {
  return html`<ol>
    <li>${i18n.t('printing.poster.scanStep')}</li>
    <li>${i18n.t('printing.poster.installStep')}</li>
    <li>${i18n.t('printing.poster.joinStep')}</li>
  </ol>`
}
