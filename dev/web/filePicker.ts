import type { Services } from '../../src/global/services/Services'

export function chooseFile(accept = ''): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { accept, type: 'file' })
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]))
    input.addEventListener('cancel', () => resolve(undefined))
    input.click()
  })
}

export const filePicker: Services['filePicker'] = {
  async pickFile({ maxBytes }) {
    const file = await chooseFile()
    if (!file) {
      return { status: 'canceled' }
    }
    if (file.size > maxBytes) {
      return { status: 'tooLarge' }
    }
    return { status: 'picked', name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) }
  },
}
