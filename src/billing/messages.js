import { getLockTimeMs } from '../domain/billing/entitlement';
import { formatLongDate } from '../domain/dates/formatDate';

export const PLAN_LABELS = {
  monthly: { name: 'Monthly', period: 'month' },
  yearly: { name: 'Yearly', period: 'year' },
};

const MESSAGES_BY_CODE = {
  cancelled: 'Canceled. Nothing was charged.',
  refused: "The store didn't accept the purchase. Check your payment method and try again.",
  pending: 'Waiting for approval. Pro unlocks as soon as the store confirms it.',
  unavailable: "The store isn't available right now. Check your connection and try again.",
};

/** Returns the user-facing message for a BillingError. */
export function getBillingErrorMessage(error) {
  return MESSAGES_BY_CODE[error.code] ?? MESSAGES_BY_CODE.unavailable;
}

/** Returns `{ title, detail }` for the result of `useSubscription`. */
export function describeSubscription({ status, entitlement }) {
  if (status === 'free') return { title: 'Free plan', detail: 'Four modules and four tools' };
  if (status === 'lapsed')
    return { title: 'Pro has ended', detail: 'Your progress and records are kept' };

  const title = `Pro, ${entitlement.plan} plan`;
  if (status === 'active') return { title, detail: 'Active. Every module and tool is unlocked.' };
  const lockDate = formatLongDate(getLockTimeMs(entitlement));
  return {
    title,
    detail: `In grace until ${lockDate}. Go online so the store can confirm your renewal.`,
  };
}
