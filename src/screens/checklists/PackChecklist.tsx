import { type StaticScreenProps, useNavigation } from '@react-navigation/native'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Pencil from 'lucide-react-native/icons/pencil'
import Printer from 'lucide-react-native/icons/printer'
import Trash2 from 'lucide-react-native/icons/trash-2'
import UserPlus from 'lucide-react-native/icons/user-plus'
import { useTranslation } from 'react-i18next'

import FooterColumns from '../../components/checklists/FooterColumns'
import ListHouseholdChecks from '../../components/checklists/ListHouseholdChecks'
import ModalChecklistRename from '../../components/checklists/ModalChecklistRename'
import { useReminderButton } from '../../components/checklists/useReminderButton'
import { useFormatDens } from '../../components/dens/useFormatDens'
import StateNotDownloaded from '../../components/home/StateNotDownloaded'
import { useHouseholdForm } from '../../components/households/useHouseholdForm'
import ButtonIcon from '../../components/kit/ButtonIcon'
import ScreenLayout from '../../components/layout/ScreenLayout'
import ScreenMissing from '../../components/layout/ScreenMissing'
import { useShowActions } from '../../components/sheets/useShowActions'
import { useShowSheet } from '../../components/sheets/useShowSheet'
import { listHouseholdDenIds } from '../../domain/dens/householdDens'
import { joinDetails } from '../../domain/text'
import type { Checklist } from '../../generated/api'
import { selectColumns } from '../../redux/checklists/checklistSelectors'
import { useAppDispatch, useAppSelector, useShallowSelector } from '../../redux/hooks'
import { selectRecord } from '../../redux/planning/planningSelectors'
import { deleteWithUndo } from '../../redux/planning/planningThunks'
import { selectPackResponses } from '../../redux/responses/responseSelectors'

type Props = StaticScreenProps<{ checklistId: string }>

export default function PackChecklist(props: Props): React.ReactElement {
  const { checklistId } = props.route.params
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const formatDens = useFormatDens()
  const showActions = useShowActions()
  const showSheet = useShowSheet()
  const { addHousehold } = useHouseholdForm()
  const checklist = useAppSelector((state) => selectRecord(state, 'checklist', checklistId))
  const columns = useShallowSelector((state) => selectColumns(state, checklistId))
  const households = useAppSelector((state) => selectPackResponses(state)?.households) ?? []
  const reminderButton = useReminderButton(columns, households)
  if (!checklist) {
    return (
      <ScreenMissing
        message={t('checklists.missing.message')}
        title={t('checklists.missing.title')}
      />
    )
  }

  function showMenu(record: Checklist): void {
    showActions(record.title, [
      {
        icon: Pencil,
        label: t('checklists.rename'),
        onPress: () =>
          showSheet((close) => <ModalChecklistRename checklist={record} onClose={close} />),
      },
      { icon: UserPlus, label: t('households.addLabel'), onPress: addHousehold },
      {
        icon: Trash2,
        label: t('checklists.delete'),
        onPress() {
          navigation.goBack()
          dispatch(deleteWithUndo('checklist', [record], t('checklists.deleted')))
        },
        tone: 'danger',
      },
    ])
  }

  const rows = households.map((household) => ({
    detail: joinDetails(
      formatDens(listHouseholdDenIds(household.dens)),
      household.profile && t('households.notOnApp'),
    ),
    household,
  }))
  return (
    <ScreenLayout
      actions={
        <>
          <ButtonIcon
            icon={Printer}
            label={t('printing.families.action')}
            onPress={() => navigation.navigate('ChecklistPreview', { checklistId })}
          />
          <ButtonIcon
            icon={Ellipsis}
            label={t('common.moreActions')}
            onPress={() => showMenu(checklist)}
          />
        </>
      }
      footer={reminderButton}
      title={checklist.title}>
      <ListHouseholdChecks
        columns={columns}
        emptyState={<StateNotDownloaded />}
        footer={<FooterColumns checklistId={checklistId} columns={columns} />}
        rows={rows}
        summary={t('responses.replies.familyCount', { count: rows.length })}
      />
    </ScreenLayout>
  )
}
