import { useTranslation } from 'react-i18next'

import AppText from '../kit/AppText'
import Row from '../kit/Row'
import Tag from '../kit/Tag'

type Props = { contributions: readonly string[] }

/** What the helpers of a sheet bring, without their names. */
export default function TagsContributions(props: Props): React.ReactElement | null {
  const { t } = useTranslation()
  return props.contributions.length > 0 ? (
    <Row flexWrap gap={6}>
      <AppText color="textMuted" variant="detail">
        {t('signups.contribution.soFar')}
      </AppText>
      {props.contributions.map((contribution, index) => (
        <Tag key={index} label={contribution} />
      ))}
    </Row>
  ) : null
}
