import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { layout, type Tone } from '../../theme';
import { Text } from './Text';

const TONES: Tone[] = [
  'primary',
  'stageReview',
  'stageInspection',
  'stageDecision',
];

function getInitials(name: string): string {
  const [first = '', ...rest] = name
    .trim()
    .split(/\s+/)
    .map(word => [...word][0]);
  return `${first}${rest.at(-1) ?? ''}`.toUpperCase();
}

function getNameTone(name: string): Tone {
  const checksum = [...name].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return TONES[checksum % TONES.length] ?? 'primary';
}

interface AvatarProps {
  name: string;
  size?: number;
}

export const Avatar = ({ name, size = 42 }: AvatarProps): ReactElement => {
  const { colors } = useTheme();
  const tone = getNameTone(name);

  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors[`${tone}Soft`] },
      ]}
    >
      <Text
        allowFontScaling={false}
        color={tone}
        weight="semibold"
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: layout.pillRadius,
  },
});
