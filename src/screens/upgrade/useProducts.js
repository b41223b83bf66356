import { useEffect, useState } from 'react';

import { withTimeout } from '../../billing/withTimeout';
import { useServices } from '../../context/services';

const LOADING = { status: 'loading', products: [] };
const FAILED = { status: 'failed', products: [] };

/** Loads the store's prices. Returns `{ status, products, retry }`. */
export function useProducts() {
  const { billing } = useServices();
  const [state, setState] = useState(LOADING);

  useEffect(() => {
    if (state !== LOADING) return;
    withTimeout(billing.getProducts()).then(
      (products) => setState(products.length > 0 ? { status: 'ready', products } : FAILED),
      () => setState(FAILED)
    );
  }, [billing, state]);

  return { ...state, retry: () => setState(LOADING) };
}
