import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** True on a short phone, where maps and pictures leave their room to the content below them. */
export function useIsCompactWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
