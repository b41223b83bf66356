import { useState } from 'react';

import { getBillingErrorMessage } from '../billing/messages';
import { useDialogs } from '../context/dialogs';
import { useServices } from '../context/services';
import { useAsyncAction } from './useAsyncAction';

/** Returns `{ restore, isRestoring, message }`, where `message` explains a restore that changed nothing. */
export function useRestorePurchases() {
  const { entitlementStore } = useServices();
  const { showToast } = useDialogs();
  const [isEmpty, setIsEmpty] = useState(false);

  const action = useAsyncAction(async () => {
    setIsEmpty(false);
    const { pro } = await entitlementStore.restore();
    if (pro) showToast('Pro restored');
    else setIsEmpty(true);
  }, getBillingErrorMessage);

  return {
    restore: () => action.run(),
    isRestoring: action.isPending,
    message: isEmpty
      ? 'Nothing to restore. This store account has no active subscription.'
      : action.errorMessage,
  };
}
