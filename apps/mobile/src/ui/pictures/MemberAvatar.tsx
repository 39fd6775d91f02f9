import { StyleSheet, Text, View } from 'react-native';
import { SYSTEM_FONT_FAMILY } from '../primitives/Text.tsx';
import { MEMBER_COLORS } from '../theme/palettes.ts';
import { getInitials } from './get-initials.ts';

export function getMemberColor(colorIndex: number): string {
  return MEMBER_COLORS[colorIndex % MEMBER_COLORS.length] ?? MEMBER_COLORS[0];
}

interface MemberAvatarProps {
  colorIndex?: number;
  name: string;
  /** Omitted: the initials of `name`. */
  initials?: string;
  size?: number;
}

export function MemberAvatar({ colorIndex = 0, name, initials, size = 30 }: MemberAvatarProps) {
  const backgroundColor = getMemberColor(colorIndex);
  return (
    <View
      accessible
      role="img"
      aria-label={name}
      style={[
        styles.avatar,
        { width: size, height: size, borderRadius: size * 0.28, backgroundColor },
      ]}
    >
      <Text allowFontScaling={false} style={[styles.initial, { fontSize: size * 0.4 }]}>
        {initials ?? getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
  initial: { color: '#ffffff', fontFamily: SYSTEM_FONT_FAMILY, fontWeight: '700' },
});
