import { useNavigation } from '@react-navigation/native'
import FileText from 'lucide-react-native/icons/file-text'
import Lock from 'lucide-react-native/icons/lock'
import { useTranslation } from 'react-i18next'

import { version } from '../../../package.json'
import ImageLogo from '../../components/brand/ImageLogo'
import AppText from '../../components/kit/AppText'
import Card from '../../components/kit/Card'
import CardRows from '../../components/kit/CardRows'
import Column from '../../components/kit/Column'
import { layoutStyles } from '../../components/kit/layoutStyles'
import RowItem from '../../components/kit/RowItem'
import Section from '../../components/kit/Section'
import TileIcon from '../../components/kit/TileIcon'
import ScreenHero from '../../components/layout/ScreenHero'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenScroll from '../../components/layout/ScreenScroll'
import RowOperatorContact from '../../components/legal/RowOperatorContact'
import RowErrorLog from '../../components/settings/RowErrorLog'
import { getLegalDocument } from '../../domain/legal/legalDocuments'

export default function About(): React.ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <ScreenLayout hasHero>
      <ScreenScroll>
        <ScreenHero
          card={
            <Card isRaised>
              <AppText>{t('settings.about.description')}</AppText>
              <AppText color="textMuted" variant="detail">
                {t('settings.about.notAffiliated')}
              </AppText>
            </Card>
          }>
          <Column gap={4} style={layoutStyles.center}>
            <ImageLogo />
            <AppText color="onHeader" role="heading" variant="display">
              {t('common.appName')}
            </AppText>
            <AppText color="onHeaderMuted" variant="detail">
              {t('settings.about.version', { version })}
            </AppText>
          </Column>
        </ScreenHero>
        <CardRows>
          <RowItem
            leading={<TileIcon icon={Lock} tone="success" />}
            onPress={() => navigation.navigate('LegalDocument', { documentId: 'privacy' })}
            title={getLegalDocument('privacy').title}
          />
          <RowItem
            leading={<TileIcon icon={FileText} />}
            onPress={() => navigation.navigate('LegalDocument', { documentId: 'terms' })}
            title={getLegalDocument('terms').title}
          />
          <RowOperatorContact />
          <RowErrorLog />
        </CardRows>
        <Section title={t('settings.about.creditsTitle')} variant="overline">
          {t('settings.about.credits', { returnObjects: true }).map((credit) => (
            <AppText color="textMuted" key={credit} variant="detail">
              {credit}
            </AppText>
          ))}
        </Section>
      </ScreenScroll>
    </ScreenLayout>
  )
}
