import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tile } from '../../components/layout/TileGrid';

// A longer amount would break between its digits in a third of a row.
const MAX_NARROW_TEXT_LENGTH = 10;

interface FigureTileProps {
  label: string;
  /** Null is shown as missing, never as zero. */
  value: number | null;
  formatValue: (value: number) => string;
}

export function FigureTile({
  label,
  value,
  formatValue,
}: FigureTileProps): ReactNode {
  const { t } = useTranslation();
  const text = value === null ? t('trips.noData') : formatValue(value);
  return (
    <Tile
      label={label}
      value={text}
      isWide={value !== null && text.length > MAX_NARROW_TEXT_LENGTH}
      isDimmed={value === null}
    />
  );
}
