import { useState } from 'react';

import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { ListCard } from './Card';
import { RadioRow } from './Selection';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** A field that opens something when pressed. `children` add lines under `text`. */
export function PickerField({
  text,
  placeholder,
  textVariant,
  trailingIcon = 'chevron-down',
  onPress,
  children,
  ...props
}) {
  return (
    <FieldFrame
      trailing={<Icon name={trailingIcon} size={20} />}
      pressableProps={{ role: 'button', onPress }}
      {...props}
    >
      <Text variant={text ? textVariant : 'body'} color={text ? 'text' : 'textTertiary'}>
        {text || placeholder}
      </Text>
      {children}
    </FieldFrame>
  );
}

/**
 * A sheet of radio rows that closes on a choice.
 *
 * @param {{ value: unknown, label: string, description?: string }[]} props.options
 */
export function OptionSheet({ title, options, value, onChange, visible, onClose }) {
  return (
    <Sheet visible={visible} onClose={onClose} title={title}>
      <ListCard role="radiogroup" aria-label={title} dividerInset={0}>
        {options.map((option) => (
          <RadioRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.description}
            selected={option.value === value}
            onPress={() => {
              onChange(option.value);
              onClose();
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}

export function SelectField({ label, options, value, onChange, ...props }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <PickerField label={label} text={selectedOption?.label} onPress={() => setIsOpen(true)} {...props} />
      <OptionSheet
        title={label}
        options={options}
        value={value}
        onChange={onChange}
        visible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
