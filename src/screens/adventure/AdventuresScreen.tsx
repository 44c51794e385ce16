import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function AdventuresScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('tabs.Adventures')} backButton="none" />
    </Screen>
  );
}
