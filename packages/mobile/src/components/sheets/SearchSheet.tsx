import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { normalizeText } from '../../helpers/normalizeText';
import {
  MAX_TEXT_SCALE,
  radii,
  sizes,
  spacing,
  typography,
} from '../../theme/theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Divider } from '../layout/Card';
import { Text } from '../Text';
import { OptionRow } from './OptionRow';
import type { ListOption } from './OptionRow';
import { Sheet } from './Sheet';
import type { SheetProps } from './Sheet';
import { SheetMessage } from './SheetMessage';

/** True if `query` starts at a word of the option's texts or value. */
function matchesQuery(
  { label, subtitle, value }: ListOption<string>,
  query: string
): boolean {
  const words = normalizeText([label, subtitle, value].join(' '));
  return ` ${words}`.includes(` ${normalizeText(query)}`);
}

interface SearchListProps {
  /** Says what can be searched for. */
  searchLabel: string;
  /** Says what to try when nothing matches. */
  noMatchHint: string;
  /** Called once each time the sheet opens. */
  listOptions: () => ListOption<string>[];
  value: string | undefined;
  onChange: (value: string) => void;
}

function SearchList({
  searchLabel,
  noMatchHint,
  listOptions,
  value,
  onChange,
}: SearchListProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const [options] = useState(() => {
    const allOptions = listOptions();
    return [
      ...allOptions.filter(option => option.value === value),
      ...allOptions.filter(option => option.value !== value),
    ];
  });
  const matches = options.filter(option => matchesQuery(option, query));

  return (
    <>
      <View
        style={[styles.searchBox, { backgroundColor: colors.surfaceMuted }]}
      >
        <Icon icon={Search} tone="neutral" />
        <TextInput
          aria-label={searchLabel}
          placeholder={searchLabel}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          placeholderTextColor={colors.textSecondary}
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
          style={[styles.input, { color: colors.text }]}
        />
      </View>
      <BottomSheetFlatList
        data={matches}
        keyExtractor={option => option.value}
        renderItem={({ item: option }) => (
          <OptionRow
            option={option}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <View style={styles.noMatch}>
            <SheetMessage
              icon={Search}
              tone="neutral"
              title={t('common.noMatch')}
              message={noMatchHint}
            />
          </View>
        }
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      />
    </>
  );
}

interface SearchSheetProps extends SheetProps, SearchListProps {
  title: string;
}

/** A single choice from a long list, with the chosen option first. Choosing closes the sheet. */
export function SearchSheet({
  isOpen,
  onClose,
  title,
  onChange,
  ...listProps
}: SearchSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} isFullHeight>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <IconButton
          variant="plain"
          icon={X}
          label={t('common.close')}
          onPress={onClose}
        />
      </View>
      <SearchList
        {...listProps}
        onChange={value => {
          onChange(value);
          onClose();
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -spacing.md,
  },
  searchBox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    fontSize: typography.body.fontSize,
  },
  noMatch: { marginTop: spacing.xxl },
});
