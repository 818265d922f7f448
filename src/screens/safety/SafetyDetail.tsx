import type { StaticScreenProps } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import AppText from '../../components/kit/AppText'
import CardRows from '../../components/kit/CardRows'
import Section from '../../components/kit/Section'
import BannerEnglishOnly from '../../components/languages/BannerEnglishOnly'
import HeroTitle from '../../components/layout/HeroTitle'
import ScreenHero from '../../components/layout/ScreenHero'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenScroll from '../../components/layout/ScreenScroll'
import ButtonCall from '../../components/safety/ButtonCall'
import CardSafetySections from '../../components/safety/CardSafetySections'
import RowSafetyItem from '../../components/safety/RowSafetyItem'
import TextDisclaimer from '../../components/safety/TextDisclaimer'
import { getSafetySection } from '../../domain/safety/safetyReference'

type Props = StaticScreenProps<{ sectionId: string }>

export default function SafetyDetail(props: Props): React.ReactElement {
  const { t } = useTranslation()
  const { lists, relatedIds, sources, summary, title } = getSafetySection(
    props.route.params.sectionId,
  )
  return (
    <ScreenLayout footer={<ButtonCall phoneId="emergency" />} hasHero>
      <ScreenScroll>
        <ScreenHero offlineMessage={t('safety.offline')}>
          <HeroTitle title={title} />
          <AppText color="onHeader">{summary}</AppText>
        </ScreenHero>
        <BannerEnglishOnly content="safety" />
        {lists.map((list) => (
          <Section key={list.title} title={list.title}>
            <CardRows>
              {list.items.map((item, index) => (
                <RowSafetyItem
                  item={item}
                  key={item.text}
                  stepNumber={list.isOrdered ? index + 1 : undefined}
                />
              ))}
            </CardRows>
          </Section>
        ))}
        {relatedIds.length > 0 && (
          <Section title={t('safety.related')} variant="overline">
            <CardSafetySections sections={relatedIds.map(getSafetySection)} />
          </Section>
        )}
        <Section title={t('safety.sources')} variant="overline">
          {sources.map(({ date, name }) => (
            <AppText key={name} variant="detail">
              {t('safety.source', { date: date ?? t('safety.undated'), name })}
            </AppText>
          ))}
          <TextDisclaimer />
        </Section>
      </ScreenScroll>
    </ScreenLayout>
  )
}
