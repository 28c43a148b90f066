import { useController } from 'react-hook-form';

import { getCodeMessage } from '../../utils/errors';
import { DateField } from './DateField';
import { SelectField } from './SelectField';
import { AmountField, TextField } from './TextField';

// The react-hook-form versions of the fields. A rule's message is an error code, as the server's
// field errors are, so both are translated through `errors.<code>`.

function useField({ control, name, rules }) {
  const { field, fieldState } = useController({ control, name, rules });
  return { ...field, error: fieldState.error && getCodeMessage(fieldState.error.message, 'invalid') };
}

export function FormTextField({ control, name, rules, Field = TextField, ...props }) {
  const { ref, value, onChange, onBlur, error } = useField({ control, name, rules });
  return <Field ref={ref} value={value ?? ''} onChangeText={onChange} onBlur={onBlur} error={error} {...props} />;
}

export function FormAmountField(props) {
  return <FormTextField Field={AmountField} {...props} />;
}

export function FormSelectField({ control, name, rules, Field = SelectField, ...props }) {
  const { value, onChange, error } = useField({ control, name, rules });
  return <Field value={value} onChange={onChange} error={error} {...props} />;
}

export function FormDateField(props) {
  return <FormSelectField Field={DateField} {...props} />;
}
