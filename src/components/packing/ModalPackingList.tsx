import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import {
  addStarterItems,
  findPackingListError,
  parsePackingList,
  STARTER_LIST_IDS,
} from '../../domain/events/packingList'
import { MAX_PACKING_ITEM_COUNT, MAX_TITLE_LENGTH } from '../../domain/limits'
import { buildUpdate } from '../../domain/records/changes'
import type { Event } from '../../generated/api'
import { useAppDispatch } from '../../redux/hooks'
import { saveChanges, saveWithUndo } from '../../redux/planning/planningThunks'
import FormField from '../forms/FormField'
import InputText from '../forms/InputText'
import BannerError from '../kit/BannerError'
import ButtonAction from '../kit/ButtonAction'
import ButtonLink from '../kit/ButtonLink'
import Row from '../kit/Row'
import ModalForm from '../sheets/ModalForm'

const LIMITS = { maxCount: MAX_PACKING_ITEM_COUNT, maxLength: MAX_TITLE_LENGTH }

type Props = { event: Event; onClose: () => void }

export default function ModalPackingList(props: Props): React.ReactElement {
  const { event, onClose } = props
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const initialText = event.packingList.join('\n')
  const [text, setText] = useState(initialText)
  const packingList = parsePackingList(text)
  const error = findPackingListError(packingList)

  function saveList(): void {
    dispatch(saveChanges([buildUpdate('event', event, { packingList })]))
    onClose()
  }

  function removeList(): void {
    onClose()
    const change = buildUpdate('event', event, { packingList: [] })
    dispatch(saveWithUndo([change], t('events.packing.removed')))
  }

  return (
    <ModalForm
      action={
        initialText !== '' && (
          <ButtonLink color="danger" label={t('events.remove')} onPress={removeList} />
        )
      }
      footer={
        <>
          <BannerError message={error && t(`events.packing.errors.${error}`, LIMITS)} />
          <ButtonAction
            isDisabled={error !== undefined}
            label={t('common.save')}
            onPress={saveList}
          />
        </>
      }
      isDirty={text !== initialText}
      onDismiss={onClose}
      title={t('events.packing.title')}>
      <FormField label={t('events.packing.starterLabel')}>
        <Row flexWrap>
          {STARTER_LIST_IDS.map((listId) => (
            <ButtonAction
              icon={Plus}
              isCompact
              key={listId}
              label={t(`events.packing.starters.${listId}`)}
              onPress={() => setText(addStarterItems(text, listId))}
              variant="tonal"
            />
          ))}
        </Row>
      </FormField>
      <InputText
        hint={t('events.packing.hint')}
        label={t('events.packing.label')}
        multiline
        onChangeText={setText}
        value={text}
      />
    </ModalForm>
  )
}
