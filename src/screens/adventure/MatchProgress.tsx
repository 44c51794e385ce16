import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { ProgressBar } from '../../components/ProgressBar';
import { Text, type TextProps } from '../../components/Text';

interface MatchCounts {
  matchedCount: number;
  stopCount: number;
}

export function MatchProgressBar({
  matchedCount,
  stopCount,
  style,
}: MatchCounts & { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation('adventure');
  const label = t('progress', { matchedCount, stopCount });
  return <ProgressBar value={matchedCount} max={stopCount} label={label} style={style} />;
}

export function MatchRatio({
  matchedCount,
  stopCount,
  variant = 'heading',
  color = 'primaryText',
}: MatchCounts & Pick<TextProps, 'variant' | 'color'>) {
  return (
    <Text variant={variant} color={color}>
      {matchedCount}/{stopCount}
    </Text>
  );
}
