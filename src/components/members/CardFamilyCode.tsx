import Share from 'lucide-react-native/icons/share'
import { useTranslation } from 'react-i18next'

import { formatInviteCode } from '../../domain/packs/inviteCode'
import type { Membership } from '../../generated/api'
import { useServices } from '../../global/services/ServicesContext'
import AppText from '../kit/AppText'
import ButtonAction from '../kit/ButtonAction'
import Card from '../kit/Card'
import Column from '../kit/Column'

type Props = { membership: Membership }

export default function CardFamilyCode(props: Props): React.ReactElement {
  const { familyCode, pack } = props.membership
  const { t } = useTranslation()
  const { share } = useServices()
  const code = formatInviteCode(familyCode)
  return (
    <Card>
      <Column gap={2}>
        <AppText color="textMuted" variant="overline">
          {t('members.familyCode.own')}
        </AppText>
        <AppText selectable variant="headline">
          {code}
        </AppText>
        <AppText color="textMuted" variant="detail">
          {t('members.familyCode.purpose')}
        </AppText>
      </Column>
      <ButtonAction
        icon={Share}
        isCompact
        label={t('members.familyCode.share')}
        onPress={() =>
          share.shareText(t('members.familyCode.message', { code, number: pack.number }))
        }
        variant="tonal"
      />
    </Card>
  )
}
