import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FieldLabel } from '../../../components/FieldLabel';
import { Icon } from '../../../components/Icon';
import { InlineError } from '../../../components/InlineError';
import { PinMap } from '../../../components/map';
import type { PinContent } from '../../../components/map/PhotoPin';
import { Text } from '../../../components/Text';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useLocationError, useLocationFix, useLocationTracking } from '../../../hooks/useLocation';
import { computeFixAgeMs } from '../../../lib/fixAge';
import type { Position } from '../../../lib/geo';
import { MAX_ACCURACY_M, MAX_FIX_AGE_MS } from '../../../lib/matchGate';
import { sizes, spacing } from '../../../theme';
import { PlaceLabelText } from './PlaceLabelText';
import { PositionPicker } from './PositionPicker';

interface PositionFieldProps {
  value: Position | null;
  /** The area that the user was browsing away from their own position. It turns the GPS off. */
  mapCenter?: Position;
  pin: PinContent;
  isLocked: boolean;
  error?: string;
  onChange(position: Position): void;
}

/** Reports the first fix that is good enough for a match, and until then says why there is none. */
function GpsPosition({ onChange }: Pick<PositionFieldProps, 'onChange'>) {
  const { t } = useTranslation('framie');
  const { status } = useLocationTracking();
  const fix = useLocationFix();
  const errorCode = useLocationError();
  const reportPosition = useEffectEvent(onChange);

  useEffect(() => {
    if (fix && fix.accuracyM <= MAX_ACCURACY_M && computeFixAgeMs(fix) <= MAX_FIX_AGE_MS) {
      reportPosition(fix);
    }
  }, [fix]);

  function getMessage(): string {
    if (status === 'approximate' || (fix && fix.accuracyM > MAX_ACCURACY_M)) {
      return t('position.imprecise');
    }
    const isOff =
      (status !== undefined && status !== 'granted') || errorCode === 'services_disabled';
    return t(isOff ? 'position.noLocation' : 'position.locating');
  }

  return <Text color="textSecondary">{getMessage()}</Text>;
}

export function PositionField({
  value,
  mapCenter,
  pin,
  isLocked,
  error,
  onChange,
}: PositionFieldProps) {
  const { t } = useTranslation('framie');
  const picker = useDisclosure();

  function openPicker() {
    Keyboard.dismiss();
    picker.open();
  }

  function confirmPosition(position: Position) {
    onChange(position);
    picker.close();
  }

  return (
    <View style={styles.field}>
      <FieldLabel label={t('position.label')} />
      {value ? (
        <Card isFlush>
          <PinMap pin={{ ...pin, lat: value.lat, lng: value.lng }} style={styles.map} />
          <View style={styles.row}>
            <PlaceLabelText position={value} variant="label" style={styles.placeLabel} />
            {isLocked ? (
              <View style={styles.lock}>
                <Icon icon={Lock} size={16} color="textSecondary" />
              </View>
            ) : (
              <Button
                variant="text"
                size="small"
                label={t('position.movePin')}
                onPress={openPicker}
              />
            )}
          </View>
        </Card>
      ) : (
        <Card style={styles.emptyCard}>
          {mapCenter ? (
            <Text color="textSecondary">{t('position.missing')}</Text>
          ) : (
            <GpsPosition onChange={onChange} />
          )}
          <Button
            variant="soft"
            size="small"
            icon={MapPin}
            label={t('position.dropPin')}
            onPress={openPicker}
          />
        </Card>
      )}
      <InlineError message={error} />
      {isLocked && (
        <Text variant="small" color="textSecondary">
          {t('position.locked')}
        </Text>
      )}
      {picker.isOpen && (
        <PositionPicker
          initialPosition={value ?? mapCenter ?? null}
          pin={pin}
          onConfirm={confirmPosition}
          onClose={picker.close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  map: { height: 124 },
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  placeLabel: { flex: 1, paddingLeft: spacing.lg, paddingVertical: spacing.sm },
  lock: { paddingHorizontal: spacing.lg },
  emptyCard: { gap: spacing.md },
});
