import { useTranslation } from 'react-i18next';

import { usePlaceLabel } from '../../../api/places';
import { Text, type TextProps } from '../../../components/Text';
import type { Position } from '../../../lib/geo';

const COORDINATE_DECIMALS = 4;

/** The place label of `position`, or its coordinates while there is none. */
export function PlaceLabelText({ position, ...props }: TextProps & { position: Position }) {
  const { t } = useTranslation('framie');
  const placeLabel = usePlaceLabel(position);
  // i18next reserves the option `lng` for the language.
  const coordinates = t('position.coordinates', {
    latitude: position.lat.toFixed(COORDINATE_DECIMALS),
    longitude: position.lng.toFixed(COORDINATE_DECIMALS),
  });
  return <Text {...props}>{placeLabel ?? coordinates}</Text>;
}
