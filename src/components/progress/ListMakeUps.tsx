import CircleCheck from 'lucide-react-native/icons/circle-check'
import History from 'lucide-react-native/icons/history'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList } from 'react-native'

import { groupBy } from '../../domain/collections'
import type { DenYear } from '../../domain/progress/denYear'
import { listDenOpenWork, type MakeUp } from '../../domain/progress/makeUps'
import { formatScoutName } from '../../domain/scouts/names'
import BannerNotice from '../kit/BannerNotice'
import CardRows from '../kit/CardRows'
import Section from '../kit/Section'
import StateMessage from '../kit/StateMessage'
import Tag from '../kit/Tag'
import { useScreenContentStyle } from '../kit/useScreenContentStyle'
import ButtonSendHome from './ButtonSendHome'
import RowMissedAdventure from './RowMissedAdventure'
import SectionAtHome from './SectionAtHome'
import { useSetCreditWithAwards } from './useSetCredit'

type Props = { denYear: DenYear }

export default function ListMakeUps(props: Props): React.ReactElement {
  const { denYear } = props
  const { t } = useTranslation()
  const contentStyle = useScreenContentStyle()
  const setCredit = useSetCreditWithAwards()
  const openWork = listDenOpenWork(denYear)
  // A checked row stays until the screen closes, so that a wrong tap can be reverted.
  const [listedWork] = useState(openWork)

  function renderMakeUp({ missed, scout }: MakeUp): React.ReactElement | null {
    const progress = denYear.scouts.find((entry) => entry.scout.id === scout.id)
    const openMakeUp = openWork.makeUps.find((entry) => entry.scout.id === scout.id)
    if (!progress) {
      return null
    }
    const action = openMakeUp ? (
      <ButtonSendHome makeUp={openMakeUp} />
    ) : (
      <Tag icon={CircleCheck} label={t('progress.makeUps.caughtUp')} tone="success" />
    )
    return (
      <Section action={action} title={formatScoutName(scout)}>
        <CardRows>
          {[...groupBy(missed, ({ adventure }) => adventure)].map(([adventure, requirements]) => (
            <RowMissedAdventure
              adventure={adventure}
              key={adventure.id}
              onSetCredit={setCredit}
              progress={progress}
              requirements={requirements}
            />
          ))}
        </CardRows>
      </Section>
    )
  }

  return (
    <FlatList
      ListEmptyComponent={
        listedWork.atHome.length > 0 ? undefined : (
          <StateMessage
            icon={CircleCheck}
            message={t('progress.makeUps.emptyMessage')}
            title={t('progress.makeUps.none')}
            tone="success"
          />
        )
      }
      ListFooterComponent={
        <SectionAtHome
          onSetCredit={setCredit}
          requirements={listedWork.atHome}
          scouts={denYear.scouts}
        />
      }
      ListHeaderComponent={
        listedWork.makeUps.length > 0 ? (
          <BannerNotice icon={History} message={t('progress.makeUps.help')} tone="primary" />
        ) : undefined
      }
      contentContainerStyle={contentStyle}
      data={listedWork.makeUps}
      initialNumToRender={4}
      keyExtractor={({ scout }) => scout.id}
      renderItem={({ item }) => renderMakeUp(item)}
    />
  )
}
