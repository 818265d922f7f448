import { useTranslation } from 'react-i18next'

import { formatProgramYear, getProgramYear } from '../../domain/dens/programYear'
import { joinDetails } from '../../domain/text'
import type { Pack } from '../../generated/api'
import { useToday } from '../hooks/useToday'
import AppText from '../kit/AppText'
import Column from '../kit/Column'
import { layoutStyles } from '../kit/layoutStyles'
import { preventValueBreaks } from '../kit/preventValueBreaks'
import ScreenHero from '../layout/ScreenHero'
import CardPackShortcuts from '../packs/CardPackShortcuts'
import TilePack from '../packs/TilePack'

type Props = { pack: Pack }

export default function HeroPack(props: Props): React.ReactElement {
  const { pack } = props
  const { t } = useTranslation()
  const year = getProgramYear(useToday(), pack.yearStartMonth)
  return (
    <ScreenHero card={<CardPackShortcuts />} offlineMessage={t('members.offline')}>
      <Column gap={8} style={layoutStyles.center}>
        {pack.logoPath !== null && <TilePack logoPath={pack.logoPath} size={56} />}
        <AppText align="center" color="onHeaderMuted" variant="detail">
          {preventValueBreaks(joinDetails(pack.name, formatProgramYear(year)))}
        </AppText>
      </Column>
    </ScreenHero>
  )
}
