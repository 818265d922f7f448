import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import InputText from '../forms/InputText'
import BannerNotice from '../kit/BannerNotice'
import ButtonLink from '../kit/ButtonLink'
import Row from '../kit/Row'
import type { EditableMessage } from './useEditableMessage'

type Props = { message: EditableMessage }

export default function FormDraftMessage(props: Props): React.ReactElement {
  const { confirmReset, isEdited, isStale, setText, text } = props.message
  const { t } = useTranslation()
  return (
    <>
      {isStale && (
        <BannerNotice
          action={{ label: t('drafts.stale.action'), onPress: confirmReset }}
          message={t('drafts.stale.message')}
        />
      )}
      <InputText
        label={t('drafts.messageLabel')}
        multiline
        onChangeText={setText}
        style={styles.input}
        value={text}
      />
      {isEdited && (
        <Row>
          <ButtonLink icon={RotateCcw} label={t('drafts.reset')} onPress={confirmReset} />
        </Row>
      )}
    </>
  )
}

const styles = StyleSheet.create({ input: { minHeight: 510 } })
