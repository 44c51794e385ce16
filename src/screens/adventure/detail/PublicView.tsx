import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PublicAdventure } from '../../../api/generated';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { Text } from '../../../components/Text';
import { formatHandle, joinCaption } from '../../../lib/format';
import { computeLegsM } from '../../../lib/routing';
import { createStyles } from '../../../theme';
import { RouteMapCard } from '../route/RouteMapCard';
import { RouteSummary } from '../route/RouteSummary';
import { StopCard } from '../route/StopCard';
import { AdventureTitle } from './AdventureHeading';
import { useCopyToDraft } from './useAdventureCommands';

/** Another user's adventure: its stops and covers, and never its progress. */
export function PublicView({ adventure }: { adventure: PublicAdventure }) {
  const { t } = useTranslation('adventure');
  const styles = useStyles();
  const navigation = useNavigation();
  const { copyToDraft, isPending } = useCopyToDraft(adventure);
  const { id, title, owner, stops, placeLabel, routeLengthM } = adventure;
  const legsM = computeLegsM(stops);
  const hasStops = stops.length > 0;
  return (
    <>
      <ScreenScrollView hasFooter={hasStops}>
        <View style={styles.heading}>
          <Text variant="caption" color="primaryText">
            {joinCaption(t('publicView.label'), placeLabel)}
          </Text>
          <AdventureTitle title={title} />
          <ListRow
            title={owner.displayName ?? ''}
            caption={formatHandle(owner)}
            leading={<Avatar user={owner} size={38} />}
            hasChevron
            onPress={() => navigation.navigate('UserProfile', { userId: owner.id })}
          />
        </View>
        {hasStops ? (
          <>
            <RouteMapCard adventureId={id} stops={stops} />
            <RouteSummary stopCount={stops.length} lengthM={routeLengthM} />
            <View style={styles.stops}>
              {stops.map((stop, index) => (
                <StopCard
                  key={stop.framieId}
                  stop={stop}
                  number={index + 1}
                  legM={legsM[index - 1]}
                  onPress={() => navigation.navigate('FramieDetail', { framieId: stop.framieId })}
                />
              ))}
            </View>
          </>
        ) : (
          <EmptyState
            icon={Route}
            tone="neutral"
            title={t('publicView.emptyTitle')}
            message={t('publicView.emptyMessage')}
          />
        )}
      </ScreenScrollView>
      {hasStops && (
        <ScreenFooter>
          <Button
            label={t('publicView.copy')}
            icon={Copy}
            isLoading={isPending}
            onPress={copyToDraft}
          />
        </ScreenFooter>
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  heading: { gap: spacing.xs },
  stops: { gap: spacing.sm },
}));
