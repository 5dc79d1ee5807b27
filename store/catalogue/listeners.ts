import { connectionRestored } from '@/store/device/slice';
import type { StartListening } from '@/store/types';

import { syncCatalogue } from './thunks';

export function registerCatalogueListeners(startListening: StartListening): void {
  startListening({
    actionCreator: connectionRestored,
    effect: async (_action, { dispatch, getState }) => {
      if (getState().catalogue.syncFailure === 'unavailable') await dispatch(syncCatalogue());
    },
  });
}
