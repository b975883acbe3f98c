import { useState } from 'react';
import { DateTimeInput } from '../../device/DateTimeInput';
import { FieldFrame, valueStyle } from './FieldFrame';

const PickerField = ({ mode, value, onChange, ref, ...frame }) => {
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame {...frame} focused={focused}>
      <DateTimeInput
        {...{ mode, value, onChange, ref }}
        label={frame.label}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={valueStyle}
      />
    </FieldFrame>
  );
};

// Both need a value to start from. In a browser, a half-typed one arrives as ''.
export const DateField = props => <PickerField mode="date" {...props} />;

export const TimeField = props => <PickerField mode="time" {...props} />;
