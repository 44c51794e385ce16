import Check from 'lucide-react-native/icons/check';
import Crosshair from 'lucide-react-native/icons/crosshair';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import Satellite from 'lucide-react-native/icons/satellite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from '../../components/Icon';
import { PinMap } from '../../components/map';
import { MediaImage } from '../../components/MediaImage';
import { PhotoFrame } from '../../components/PhotoFrame';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatDistance } from '../../hooks/useFormatDistance';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useOpenMaps } from '../../hooks/useOpenMaps';
import type { Permission } from '../../hooks/usePermission';
import {
  getCompassDirection,
  type LocationProblem,
  MATCH_RADIUS_M,
  type MatchGate,
  MAX_ACCURACY_M,
} from '../../lib/matchGate';
import { createStyles, radii } from '../../theme';
import type { MatchTarget } from './useMatchTarget';
import { ViewfinderNotice } from './ViewfinderNotice';

const PROBLEM_ICONS: Record<LocationProblem, IconComponent> = {
  permission_requestable: MapPin,
  permission_blocked: LocateOff,
  permission_approximate: Crosshair,
  permission_unavailable: LocateOff,
  services_disabled: LocateOff,
  waiting_for_fix: Satellite,
  stale_fix: Satellite,
  weak_signal: Satellite,
};

function ReferenceThumbnail({ target }: { target: MatchTarget }) {
  const { t } = useTranslation('match');
  const styles = useStyles();
  const size = useIsCompactWindow() ? 64 : 92;
  return (
    <PhotoFrame borderWidth={3} radius={radii.md} style={{ width: size, height: size }}>
      <MediaImage
        path={target.coverPath}
        localUri={target.coverUri}
        label={t('reference', { title: target.title })}
        style={styles.fill}
      />
    </PhotoFrame>
  );
}

function InRangeOverlay({ target, distanceM }: { target: MatchTarget; distanceM: number }) {
  const { t } = useTranslation('match');
  const styles = useStyles();
  const formatDistance = useFormatDistance();
  useAnnouncement(t('arrived'));
  return (
    <View style={[StyleSheet.absoluteFill, styles.inRange]}>
      <ReferenceThumbnail target={target} />
      <View style={styles.pill}>
        <Icon icon={Check} size={16} strokeWidth={2.5} color="onPrimary" />
        <Text variant="bodyStrong" color="onPrimary" style={styles.pillText}>
          {t('inRange', { distance: formatDistance(distanceM) })}
        </Text>
      </View>
    </View>
  );
}

interface TooFarNoticeProps {
  target: MatchTarget;
  gate: Extract<MatchGate, { state: 'too_far' }>;
}

function TooFarNotice({ target, gate }: TooFarNoticeProps) {
  const { t } = useTranslation('match');
  const styles = useStyles();
  const openMaps = useOpenMaps(target);
  const formatDistance = useFormatDistance();
  const isLargeText = useIsLargeText();
  const mapHeight = useIsCompactWindow() ? 104 : 140;
  const { lat, lng, title, coverPath, coverUri } = target;
  // Rounding must never show a distance that looks in range.
  const displayedDistanceM = Math.max(gate.distanceM, MATCH_RADIUS_M + 1);

  return (
    <ViewfinderNotice
      header={
        !isLargeText && (
          <View style={styles.header}>
            <ReferenceThumbnail target={target} />
            <PhotoFrame
              borderWidth={3}
              radius={radii.md}
              style={[styles.fill, { height: mapHeight }]}
            >
              <PinMap
                pin={{ lat, lng, title, photoPath: coverPath, localUri: coverUri }}
                radiusM={MATCH_RADIUS_M}
                userPosition={gate.fix}
                style={styles.fill}
              />
            </PhotoFrame>
          </View>
        )
      }
      icon={Navigation2}
      bearingDegrees={gate.bearingDegrees}
      title={formatDistance(displayedDistanceM)}
      titleVariant="hero"
      message={t('tooFar', {
        direction: t(`directions.${getCompassDirection(gate.bearingDegrees)}`),
        radius: formatDistance(MATCH_RADIUS_M),
      })}
      action={{ label: t('openInMaps'), icon: MapIcon, variant: 'onDark', onPress: openMaps }}
    />
  );
}

interface LocationProblemNoticeProps {
  target: MatchTarget;
  problem: LocationProblem;
  permission: Permission;
}

function LocationProblemNotice({ target, problem, permission }: LocationProblemNoticeProps) {
  const { t } = useTranslation(['match', 'common']);
  const formatDistance = useFormatDistance();
  const title = t(`location.${problem}.title`);
  useAnnouncement(title);

  function getAction() {
    if (problem === 'permission_requestable') {
      return { label: t('allowLocation'), onPress: permission.requestPermission };
    }
    if (problem === 'permission_blocked' || problem === 'permission_approximate') {
      return { label: t('common:actions.openSettings'), onPress: permission.openSettings };
    }
    return undefined;
  }

  return (
    <ViewfinderNotice
      header={<ReferenceThumbnail target={target} />}
      icon={PROBLEM_ICONS[problem]}
      title={title}
      message={t(`location.${problem}.message`, {
        radius: formatDistance(MATCH_RADIUS_M),
        maxAccuracy: formatDistance(MAX_ACCURACY_M),
      })}
      action={getAction()}
    />
  );
}

interface GateOverlayProps {
  target: MatchTarget;
  gate: MatchGate;
  permission: Permission;
}

/** What the viewfinder shows above the picture, for each state of the gate. */
export function GateOverlay({ target, gate, permission }: GateOverlayProps) {
  if (gate.state === 'in_range') {
    return <InRangeOverlay target={target} distanceM={gate.distanceM} />;
  }
  if (gate.state === 'too_far') {
    return <TooFarNotice target={target} gate={gate} />;
  }
  return <LocationProblemNotice target={target} problem={gate.state} permission={permission} />;
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  fill: { flex: 1 },
  // Touches pass through to the camera's focus and zoom gestures.
  inRange: { justifyContent: 'space-between', padding: spacing.lg, pointerEvents: 'none' },
  pill: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  pillText: { flexShrink: 1 },
  header: { flexDirection: 'row', gap: spacing.md, marginBottom: spacing.md },
}));
