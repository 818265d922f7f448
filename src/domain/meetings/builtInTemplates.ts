import templates from '../../../content/templates.json'
import type { Template } from '../../generated/api'

export const BUILT_IN_TEMPLATES = templates.map((template) => ({
  ...template,
  blocks: template.blocks.map((block) => ({ ...block, libraryItemId: null })),
})) as Template[]
