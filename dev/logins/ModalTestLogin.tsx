import { useState } from 'react'
import { Modal, StyleSheet } from 'react-native'

import InputText from '../../src/components/forms/InputText'
import AppText from '../../src/components/kit/AppText'
import ButtonAction from '../../src/components/kit/ButtonAction'
import CardRows from '../../src/components/kit/CardRows'
import RowItem from '../../src/components/kit/RowItem'
import TileInitials from '../../src/components/kit/TileInitials'
import ScreenScroll from '../../src/components/layout/ScreenScroll'
import { LIGHT_COLORS } from '../../src/global/theme/colors'
import { type Login, TEST_ACCOUNTS } from './testAccounts'

type Props = { onClose: (login: Login | null) => void }

export default function ModalTestLogin(props: Props): React.ReactElement {
  const { onClose } = props
  const [otherLogin, setOtherLogin] = useState('')
  return (
    <Modal onRequestClose={() => onClose(null)}>
      <ScreenScroll contentContainerStyle={styles.content}>
        <AppText variant="display">Test logins</AppText>
        <CardRows>
          {Object.values(TEST_ACCOUNTS).map(({ description, login }) => (
            <RowItem
              detail={description}
              key={login}
              leading={<TileInitials name={login} />}
              onPress={() => onClose(login)}
              title={login}
            />
          ))}
        </CardRows>
        <InputText
          label="Any other name"
          onChangeText={setOtherLogin}
          onSubmitEditing={() => onClose(otherLogin)}
          returnKeyType="go"
          value={otherLogin}
        />
        <ButtonAction label="Cancel" onPress={() => onClose(null)} variant="plain" />
      </ScreenScroll>
    </Modal>
  )
}

const styles = StyleSheet.create({
  content: { backgroundColor: LIGHT_COLORS.background, paddingTop: 64 },
})
