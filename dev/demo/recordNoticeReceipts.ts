import { getFeed } from '../../src/api/feed'
import { recordReceipts } from '../../src/api/notices'
import type { DemoPack } from './DemoPack'
import { OMAR } from './households'

const READERS = [OMAR, 'Lucy Park', 'Yuki Mori']

/** Some households have seen the changed events, so "Who knows?" lists both kinds. */
export async function recordNoticeReceipts({ getMember }: DemoPack): Promise<void> {
  for (const { http, packId } of READERS.map(getMember)) {
    const { feed } = (await getFeed(http, packId))!
    await recordReceipts(
      http,
      packId,
      feed.notices.map(({ id }) => id),
    )
  }
}
