import { useState } from 'react';

import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { setWindowFrom } from '../../domain/exam/examForm';
import { DateField } from './DateField';

const CONTACT_OPTIONS = [
  { value: 'email', label: 'Email me' },
  { value: 'phone', label: 'Call me' },
];

const CONTACT_FIELD_PROPS = {
  email: {
    label: 'Email address',
    placeholder: 'name@example.com',
    inputMode: 'email',
    autoComplete: 'email',
  },
  phone: {
    label: 'Phone number',
    placeholder: '+1 206 555 0142',
    inputMode: 'tel',
    autoComplete: 'tel',
  },
};

/** `today` is a local date. `onChange` receives the next `inputs`. */
export function ExamFields({ inputs, errorMessages, today, onChange, onPickerLayout }) {
  const [openDateField, setOpenDateField] = useState(null);
  const { contactMethod } = inputs;

  const createSetter = (fieldName) => (value) => onChange({ ...inputs, [fieldName]: value });

  const getTextProps = (fieldName) => ({
    value: inputs[fieldName],
    errorMessage: errorMessages[fieldName],
    onChangeText: createSetter(fieldName),
  });

  const getDateProps = (fieldName) => ({
    value: inputs[fieldName],
    errorMessage: errorMessages[fieldName],
    isOpen: openDateField === fieldName,
    onOpenChange: (isOpen) => setOpenDateField(isOpen ? fieldName : null),
    onPickerLayout,
  });

  return (
    <>
      <TextField
        label="Name"
        placeholder="First and last name"
        autoCapitalize="words"
        autoComplete="name"
        {...getTextProps('name')}
      />
      <SegmentedControl
        label="Contact method"
        options={CONTACT_OPTIONS}
        value={contactMethod}
        onChange={createSetter('contactMethod')}
      />
      <TextField
        key={contactMethod}
        autoCapitalize="none"
        autoCorrect={false}
        {...CONTACT_FIELD_PROPS[contactMethod]}
        {...getTextProps(contactMethod)}
        errorMessage={errorMessages.contact}
      />
      <SectionHeader title="Where and when" />
      <TextField
        label="City"
        placeholder="Such as Seattle"
        autoCapitalize="words"
        {...getTextProps('city')}
      />
      <DateField
        label="Earliest date"
        minimum={today}
        onChange={(windowFrom) => onChange(setWindowFrom(inputs, windowFrom))}
        {...getDateProps('windowFrom')}
      />
      <DateField
        label="Latest date"
        minimum={inputs.windowFrom}
        onChange={createSetter('windowTo')}
        {...getDateProps('windowTo')}
      />
    </>
  );
}
