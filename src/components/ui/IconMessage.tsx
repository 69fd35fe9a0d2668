import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface IconMessageProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  iconSize?: number;
}

/** A centred icon, heading and explanation: the head of a confirmation or an empty state. */
export const IconMessage = ({
  icon,
  title,
  message,
  tone,
  iconSize = 56,
}: IconMessageProps): ReactElement => (
  <View style={[styles.container, { gap: iconSize / 4.5 }]}>
    <IconTile icon={icon} tone={tone} size={iconSize} isRound />
    <View style={styles.text}>
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" isCentered>
          {message}
        </Text>
      ) : null}
    </View>
  </View>
);

const styles = StyleSheet.create({
  container: { alignItems: 'center', alignSelf: 'stretch' },
  text: { alignSelf: 'stretch', gap: spacing.xs },
});
