import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function ExploreScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('tabs.Explore')} backButton="none" />
    </Screen>
  );
}
