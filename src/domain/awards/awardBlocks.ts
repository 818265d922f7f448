import type { Block } from '../../generated/api'

// Leaders write titles in English or Spanish, whichever language the app shows.
const AWARD_TITLE_PATTERN =
  /award|advancement|recognition|badge|belt loop|premi(o|aci)|reconocimiento|insignia|ascenso|avances/i

/** Returns the blocks in which awards are handed out: by title, or else the ceremonies. */
export function listAwardBlocks(blocks: readonly Block[]): Block[] {
  const namedBlocks = blocks.filter(({ title }) => AWARD_TITLE_PATTERN.test(title))
  return namedBlocks.length > 0 ? namedBlocks : blocks.filter(({ type }) => type === 'ceremony')
}
