import { BillingError } from './billing';

const STORE_TIMEOUT_MS = 10_000;

/** Rejects with the code 'unavailable' if `promise` does not settle within STORE_TIMEOUT_MS. */
export function withTimeout(promise) {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => {
      reject(new BillingError('unavailable', `Store call exceeded ${STORE_TIMEOUT_MS} ms`));
    }, STORE_TIMEOUT_MS);
    promise.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
}
