import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OwnAdventure } from '../../../api/generated';
import { Headline } from '../../../components/Headline';
import { Tag } from '../../../components/Tag';
import { formatRecentDate } from '../../../lib/dates';
import { createStyles } from '../../../theme';

const STATUS_TONES = { draft: 'neutral', active: 'primary', completed: 'reward' } as const;
const MAX_DISPLAY_TITLE_LENGTH = 32;

export function AdventureTitle({ title }: { title: string }) {
  const variant = title.length > MAX_DISPLAY_TITLE_LENGTH ? 'headline' : 'display';
  return <Headline variant={variant}>{title}</Headline>;
}

interface AdventureHeadingProps {
  adventure: OwnAdventure;
  /** Shown after the status tag. */
  tag?: ReactNode;
}

export function AdventureHeading({ adventure, tag }: AdventureHeadingProps) {
  const { t } = useTranslation('adventure');
  const styles = useStyles();
  const { title, status, visibility, completedAt } = adventure;
  const statusLabel =
    status === 'completed' && completedAt
      ? t('album.completedOn', { date: formatRecentDate(completedAt) })
      : t(`status.${status}`);
  return (
    <View style={styles.heading}>
      <View style={styles.tags}>
        <Tag label={statusLabel} tone={STATUS_TONES[status]} />
        {tag}
        {visibility === 'public' && <Tag label={t('public')} icon={Globe} />}
      </View>
      <AdventureTitle title={title} />
    </View>
  );
}

const useStyles = createStyles(() => ({
  heading: { gap: 6 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
}));
