import { joinDetails, tripPurposeSchema } from '@fobless/shared';
import type { RemoteData, TripDetails, TripEdit } from '@fobless/shared';
import { ArrowRight } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryErrorBanner } from '../../components/ErrorBanner';
import { Skeleton } from '../../components/Skeleton';
import { useFormat } from '../../context/CarContext';
import styles from './EditHistory.module.css';

function EditItem({ edit }: { edit: TripEdit }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();

  function formatValue(value: string | null): string {
    return edit.field === 'purpose'
      ? t(`logbook.purposes.${tripPurposeSchema.parse(value)}`)
      : (value ?? t('logbook.unknownDriver'));
  }

  const oldText = formatValue(edit.oldValue);
  return (
    <li className={styles.edit}>
      <p>
        <strong>{t(`logbook.fields.${edit.field}`)}</strong>{' '}
        {oldText && (
          <>
            <del>{oldText}</del> <ArrowRight size={13} />{' '}
          </>
        )}
        <ins>{formatValue(edit.newValue) || t('logbook.history.removed')}</ins>
      </p>
      <small>
        {joinDetails(
          edit.editorName ?? t('logbook.history.deletedUser'),
          formatDateTime(edit.editedAt)
        )}
      </small>
    </li>
  );
}

export function EditHistory({
  details,
}: {
  details: RemoteData<TripDetails>;
}): ReactNode {
  const { t } = useTranslation();
  const edits = details.data?.edits;
  return (
    <section className={styles.history}>
      <h3>{t('logbook.history.title')}</h3>
      <QueryErrorBanner query={details} />
      {!edits && !details.error && <Skeleton width="60%" />}
      {edits?.length === 0 && <small>{t('logbook.history.empty')}</small>}
      <ol>
        {edits?.map((edit, index) => (
          <EditItem key={index} edit={edit} />
        ))}
      </ol>
    </section>
  );
}
