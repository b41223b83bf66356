import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { formatCount } from '../domain/text/formatCount';

/**
 * For a form that hides its errors until the first submit. Takes a `combineFieldResults` result.
 * `validateForm()` returns whether it is valid; if not, it shows the errors and scrolls
 * `scrollRef` to the top. `summaryMessage` is for the footer, as a field may be off screen.
 */
export function useSubmitValidation({ values, errorMessages }) {
  const scrollRef = useRef(null);
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);

  function validateForm() {
    Keyboard.dismiss();
    if (values) return true;
    setAreErrorsVisible(true);
    scrollRef.current?.scrollTo({ y: 0 });
    return false;
  }

  const visibleErrors = areErrorsVisible ? errorMessages : {};
  const errorCount = Object.values(visibleErrors).filter(Boolean).length;
  const summaryMessage = errorCount > 0 ? `Check ${formatCount(errorCount, 'field')} above.` : null;

  return { scrollRef, validateForm, visibleErrors, summaryMessage };
}
