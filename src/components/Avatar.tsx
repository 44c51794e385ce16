import User from 'lucide-react-native/icons/user';
import { type StyleProp, Text, View, type ViewStyle } from 'react-native';

import { avatarColors, createStyles, sizes } from '../theme';
import { MediaImage } from './MediaImage';

interface AvatarProps {
  user: { handle: string | null; avatarPath?: string | null };
  /** A photo on the device that is not uploaded yet. */
  localUri?: string | null;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

function getAvatarColors(handle: string) {
  const checksum = [...handle].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarColors[checksum % avatarColors.length] ?? avatarColors[0];
}

/** The user's photo, or the first letters of the handle. Decorative: show the name beside it. */
export function Avatar({ user, localUri, size = sizes.touchTarget, style }: AvatarProps) {
  const styles = useStyles();
  const circleStyle = [styles.circle, { width: size, height: size }, style];
  if (localUri || user.avatarPath) {
    return (
      <MediaImage
        path={user.avatarPath}
        localUri={localUri}
        size={size > sizes.control ? 'card' : 'pin'}
        style={circleStyle}
      />
    );
  }
  const handle = user.handle ?? '';
  const { background, text } = getAvatarColors(handle);
  return (
    <View aria-hidden style={[circleStyle, { backgroundColor: background }]}>
      {handle === '' ? (
        <User size={size * 0.42} color={text} strokeWidth={sizes.iconStroke} />
      ) : (
        <Text
          allowFontScaling={false}
          style={[styles.initials, { color: text, fontSize: size * 0.36 }]}
        >
          {handle.slice(0, 2).toUpperCase()}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ fonts, radii }) => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  initials: { fontFamily: fonts.bold },
}));
