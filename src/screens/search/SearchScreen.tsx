import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';

export function SearchScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('tabs.Search')} backButton="none" />
    </Screen>
  );
}
