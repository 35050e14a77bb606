import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DividedList } from '../layout/ListCard';
import { Text } from '../Text';
import { OptionRow } from './OptionRow';
import type { ListOption } from './OptionRow';
import { Sheet } from './Sheet';
import type { SheetProps } from './Sheet';

interface OptionSheetProps<Value> extends SheetProps {
  title: string;
  options: ListOption<Value>[];
  /** Shown while `options` is empty. */
  placeholder?: ReactNode;
  value: Value | undefined;
  /** The sheet shows a spinner until the result resolves. It must not reject. */
  onChange: (value: Value) => unknown;
}

/** A single choice from a list. Choosing closes the sheet. */
export function OptionSheet<Value extends string | null>({
  isOpen,
  onClose,
  title,
  options,
  placeholder,
  value,
  onChange,
}: OptionSheetProps<Value>): ReactNode {
  const [pendingValue, setPendingValue] = useState<Value>();

  async function chooseValue(newValue: Value): Promise<void> {
    setPendingValue(newValue);
    await onChange(newValue);
    setPendingValue(undefined);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {options.length > 0 ? (
        <View role="radiogroup" aria-label={title}>
          <DividedList>
            {options.map(option => (
              <OptionRow
                key={String(option.value)}
                option={option}
                isSelected={option.value === value}
                isLoading={option.value === pendingValue}
                onPress={() => void chooseValue(option.value)}
              />
            ))}
          </DividedList>
        </View>
      ) : (
        placeholder
      )}
    </Sheet>
  );
}
