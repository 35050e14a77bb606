import type { ComponentProps, ReactNode } from 'react';
import { useSheet } from '../../hooks/useSheet';
import { ListRow } from '../ListRow';
import { OptionSheet } from '../sheets/OptionSheet';
import type { SheetProps } from '../sheets/Sheet';

type SelectRowProps = Omit<
  ComponentProps<typeof OptionSheet<string>>,
  keyof SheetProps
>;

/** A row with the chosen option. It opens a sheet if there is another to choose. */
export function SelectRow(props: SelectRowProps): ReactNode {
  const { title, options, value } = props;
  const sheet = useSheet();
  return (
    <>
      <ListRow
        title={title}
        value={options.find(option => option.value === value)?.label}
        onPress={options.length > 1 ? sheet.openSheet : undefined}
      />
      <OptionSheet {...props} {...sheet.sheetProps} />
    </>
  );
}
