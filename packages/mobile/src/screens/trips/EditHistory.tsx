import { joinDetails, tripPurposeSchema } from '@fobless/shared';
import type { TripEdit } from '@fobless/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '../../components/layout/ListCard';
import { Text } from '../../components/Text';
import { useFormat } from '../../context/FormatContext';
import { spacing } from '../../theme/theme';

interface EditRowProps {
  edit: TripEdit;
}

function EditRow({ edit }: EditRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { field, oldValue, newValue } = edit;

  function describeValue(value: string | null): string {
    if (field === 'purpose') {
      const purpose = tripPurposeSchema.catch('unset').parse(value);
      return t(`trips.purposes.${purpose}`);
    }
    return (
      value || t(field === 'driver' ? 'trips.driver.unknown' : 'common.notSet')
    );
  }

  return (
    <View accessible style={styles.row}>
      <Text variant="label">{`${t(`trips.fields.${field}`)}: ${describeValue(newValue)}`}</Text>
      {oldValue !== '' && (
        <Text variant="caption" tone="neutral">
          {t('trips.history.oldValue', { value: describeValue(oldValue) })}
        </Text>
      )}
      <Text variant="caption" tone="neutral">
        {joinDetails(
          edit.editorName ?? t('trips.history.deletedAccount'),
          formatDateTime(edit.editedAt)
        )}
      </Text>
    </View>
  );
}

interface EditHistoryProps {
  edits: TripEdit[];
}

export function EditHistory({ edits }: EditHistoryProps): ReactNode {
  const { t } = useTranslation();
  return (
    edits.length > 0 && (
      <ListCard title={t('trips.history.title')}>
        {edits.map((edit, index) => (
          <EditRow key={index} edit={edit} />
        ))}
      </ListCard>
    )
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: spacing.md },
});
