import { StyleSheet, Text, View } from 'react-native';
import { getInitials } from './get-initials.ts';
import { hashString } from './hash-string.ts';
import { SYSTEM_FONT_FAMILY } from './Text.tsx';
import { MEMBER_COLORS } from './theme/palettes.ts';

export function getMemberColor(memberId: string): string {
  return MEMBER_COLORS[hashString(memberId) % MEMBER_COLORS.length] ?? MEMBER_COLORS[0];
}

interface MemberAvatarProps {
  memberId: string;
  name: string;
  size?: number;
}

export function MemberAvatar({ memberId, name, size = 30 }: MemberAvatarProps) {
  const backgroundColor = getMemberColor(memberId);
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
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
  initial: { color: '#ffffff', fontFamily: SYSTEM_FONT_FAMILY, fontWeight: '700' },
});
