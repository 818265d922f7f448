import { render } from '@testing-library/react-native'
import { Provider as StoreProvider } from 'react-redux'

import SheetHost from '../../src/components/sheets/SheetHost'
import { ServicesContext } from '../../src/global/services/ServicesContext'
import type { AppStore } from '../../src/redux/store'

/** Renders `element` with a store from openTestStore, that store's services, and a sheet host. */
export function renderWithProviders(element: React.ReactElement, store: AppStore) {
  const services = store.dispatch((_dispatch, _getState, dependencies) => dependencies.services)
  return render(
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <SheetHost>{element}</SheetHost>
      </StoreProvider>
    </ServicesContext>,
  )
}
