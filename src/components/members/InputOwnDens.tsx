import { useTranslation } from 'react-i18next'

import InputDens from '../forms/InputDens'

type Props = Pick<React.ComponentProps<typeof InputDens>, 'extraChoices' | 'onChange' | 'value'>

export default function InputOwnDens(props: Props): React.ReactElement {
  const { t } = useTranslation()
  return (
    <InputDens
      {...props}
      emptyLabel={t('members.dens.all')}
      hint={t('members.dens.hint')}
      label={t('members.dens.label')}
    />
  )
}
