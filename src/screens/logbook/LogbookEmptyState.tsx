import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import type { RootScreenProps } from '../../navigation/types';

export function LogbookEmptyState() {
  const { t } = useTranslation('logbook');
  const navigation = useNavigation<RootScreenProps<'Logbook'>['navigation']>();
  return (
    <EmptyState
      icon={BookOpen}
      title={t('empty.title')}
      message={t('empty.message')}
      action={{
        label: t('empty.action'),
        icon: Compass,
        onPress: () => navigation.popTo('Tabs', { screen: 'Explore' }),
      }}
    />
  );
}
