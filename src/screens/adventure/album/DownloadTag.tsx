import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';

import { Tag } from '../../../components/Tag';
import { useAdventureDownload } from '../../../offline/downloads/useAdventureDownload';

export function DownloadTag({ adventureId }: { adventureId: string }) {
  const { t } = useTranslation('adventure');
  const { status, progress } = useAdventureDownload(adventureId);
  if (status === 'none') {
    return null;
  }
  const label = t(`download.${status}`, { percent: Math.round(progress * 100) });
  return <Tag label={label} icon={Download} />;
}
