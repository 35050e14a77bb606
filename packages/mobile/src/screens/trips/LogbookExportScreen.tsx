import ExternalLink from 'lucide-react-native/icons/external-link';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { FormHeading } from '../../components/forms/FormHeading';
import { FormScreen } from '../../components/forms/FormScreen';
import { IconTile } from '../../components/Icon';
import { DarkCard } from '../../components/layout/DarkCard';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useServerInfo } from '../../hooks/useAccount';
import { useUser } from '../../hooks/useAuth';
import { useLinkActions } from '../../hooks/useLinkActions';
import { spacing } from '../../theme/theme';

interface PortalActionsProps {
  portalUrl: string;
}

function PortalActions({ portalUrl }: PortalActionsProps): ReactNode {
  const { t } = useTranslation();
  const { openUrl, shareText } = useLinkActions();
  return (
    <>
      <Button
        icon={ExternalLink}
        label={t('trips.export.open')}
        onPress={() => openUrl(portalUrl)}
      />
      <Button
        variant="soft"
        icon={Share}
        label={t('trips.export.share')}
        onPress={() => shareText(portalUrl)}
      />
    </>
  );
}

export function LogbookExportScreen(): ReactNode {
  const { t } = useTranslation();
  const { email } = useUser();
  const { data: serverInfo, error, refetch } = useServerInfo();
  const placeholder = (
    <LoadingState error={error} onRetry={refetch}>
      <Skeleton>
        <SkeletonBlock height={102} />
      </Skeleton>
    </LoadingState>
  );

  return (
    <FormScreen
      footer={serverInfo && <PortalActions portalUrl={serverInfo.portalUrl} />}
    >
      <FormHeading
        title={t('trips.export.heading')}
        message={t('trips.export.message')}
      />
      {serverInfo ? (
        <DarkCard style={styles.addressCard}>
          <Text variant="caption" tone="neutral">
            {t('trips.export.address')}
          </Text>
          <Text variant="heading">{serverInfo.portalUrl}</Text>
          <Text variant="caption" tone="neutral">
            {t('trips.export.signIn', { email })}
          </Text>
        </DarkCard>
      ) : (
        placeholder
      )}
      <ListCard footnote={t('trips.export.taxNote')}>
        <ListRow
          leading={<IconTile icon={FileSpreadsheet} tone="success" />}
          title={t('trips.export.xlsx.title')}
          subtitle={t('trips.export.xlsx.message')}
        />
        <ListRow
          leading={<IconTile icon={FileText} />}
          title={t('trips.export.csv.title')}
          subtitle={t('trips.export.csv.message')}
        />
      </ListCard>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ addressCard: { gap: spacing.xs } });
