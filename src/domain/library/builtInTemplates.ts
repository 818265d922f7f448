import templates from '../../../content/library/templates.json'
import type { Template } from '../../generated/api'
import { type BlockEntry, resolveBlock } from './builtInItems'

export const BUILT_IN_TEMPLATES: Template[] = templates.map(({ blocks, id, title }) => ({
  id,
  title,
  blocks: (blocks as BlockEntry[]).map(resolveBlock),
}))
