import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../components/Text';
import { computeCountdown } from './rankingRules';

const TICK_INTERVAL_MS = 30_000;

export function ResetCountdown({ resetsAt }: { resetsAt: string }) {
  const { t } = useTranslation('search');
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  const countdown = computeCountdown(resetsAt, nowMs);
  return (
    countdown && (
      <Text variant="caption">
        {t(`rankings.resetsIn.${countdown.unit}`, { count: countdown.count })}
      </Text>
    )
  );
}
