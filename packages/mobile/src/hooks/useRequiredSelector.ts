import type { RootState } from '../store/createAppStore';
import { useAppSelector } from './useAppStore';

/**
 * Selects a value without which the calling screen cannot be open. If the
 * value is removed, the last one is returned while the screen animates away.
 */
export function useRequiredSelector<Value extends object>(
  selectValue: (state: RootState) => Value | null | undefined,
  valueName: string,
  isEqual: (previous: Value, next: Value) => boolean = Object.is
): Value {
  const value = useAppSelector(
    selectValue,
    (previous, next) => !next || (!!previous && isEqual(previous, next))
  );
  if (!value) {
    throw new Error(`The store has no ${valueName}`);
  }
  return value;
}
