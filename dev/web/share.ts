import type { ShareService } from '../../src/global/services/Services'

export const share: ShareService = {
  shareText(text) {
    const dialog = Object.assign(document.createElement('dialog'), {
      ariaLabel: 'Share sheet',
      innerHTML:
        '<h3>Share sheet</h3><pre></pre><form method="dialog"><button>Close</button></form>',
    })
    dialog.querySelector('pre')!.textContent = text
    document.body.appendChild(dialog).showModal()
    return new Promise((resolve) =>
      dialog.addEventListener('close', () => resolve(dialog.remove())),
    )
  },
  async shareFile({ mimeType, name, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }))
    Object.assign(document.createElement('a'), { download: name, href }).click()
  },
}
