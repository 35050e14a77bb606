import { startOfDay } from 'date-fns/startOfDay';
import type { ReactElement, ReactNode } from 'react';
import { useFormat } from '../../context/FormatContext';
import { ListCard } from './ListCard';
import { PagedListScreen } from './PagedListScreen';
import type { PagedListProps } from './PagedListScreen';

interface DayListScreenProps<Item> extends PagedListProps<Item> {
  getTime: (item: Item) => string;
  /** Returns a row with a `key`. */
  renderRow: (item: Item) => ReactElement;
}

function groupByDay<Item>(
  items: Item[],
  getTime: (item: Item) => string
): [dayStart: string, items: Item[]][] {
  const itemsByDay = new Map<string, Item[]>();
  for (const item of items) {
    const dayStart = startOfDay(getTime(item)).toISOString();
    itemsByDay.set(dayStart, [...(itemsByDay.get(dayStart) ?? []), item]);
  }
  return [...itemsByDay];
}

/** A paged list with one card for each day. */
export function DayListScreen<Item>({
  getTime,
  renderRow,
  ...listProps
}: DayListScreenProps<Item>): ReactNode {
  const { formatDay } = useFormat();

  return (
    <PagedListScreen
      {...listProps}
      data={groupByDay(listProps.list.data ?? [], getTime)}
      keyExtractor={([dayStart]) => dayStart}
      renderItem={({ item: [dayStart, items] }) => (
        <ListCard title={formatDay(dayStart)}>{items.map(renderRow)}</ListCard>
      )}
    />
  );
}
