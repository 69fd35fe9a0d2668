import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { Tone } from '../../theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export const IconTile = ({
  icon,
  tone = 'primary',
  size = 38,
  isRound,
}: IconTileProps): ReactElement => {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * (isRound ? 0.5 : 0.27),
          backgroundColor: colors[`${tone}Soft`],
        },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={tone} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
