import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/layout/ListCard';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { ListRow } from '../../components/ListRow';
import { usePlatform } from '../../context/PlatformContext';
import { COMMAND_ICONS } from '../../helpers/commandIcons';
import { VOICE_COMMAND_TYPES } from '../../helpers/voicePhrases';
import { DefaultCarSection } from './DefaultCarSection';
import { WatchCard } from './WatchCard';

interface PhraseSectionProps {
  source: 'app' | 'siri' | 'launcher';
}

function PhraseSection({ source }: PhraseSectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard
      title={t(`voice.phrases.${source}.title`)}
      footnote={t(`voice.phrases.${source}.footnote`)}
    >
      {VOICE_COMMAND_TYPES.map(type => (
        <ListRow
          key={type}
          leading={<Icon icon={COMMAND_ICONS[type]} />}
          title={t(`voice.phrases.${source}.${type}`)}
        />
      ))}
    </ListCard>
  );
}

export function WatchAndVoiceScreen(): ReactNode {
  const { companion } = usePlatform();
  return (
    <ScrollScreen>
      <WatchCard />
      <DefaultCarSection />
      <PhraseSection source="app" />
      <PhraseSection
        source={companion.system === 'ios' ? 'siri' : 'launcher'}
      />
    </ScrollScreen>
  );
}
