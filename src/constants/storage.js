export const KEY_PREFIX = 'demitasse.';
export const RECOVERY_KEY_PREFIX = `${KEY_PREFIX}recovery.`;

/** Android writes a value of more than about 2 MB but cannot read it back. */
export const MAX_VALUE_BYTES = 1_500_000;
