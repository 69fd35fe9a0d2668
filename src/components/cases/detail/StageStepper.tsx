import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../context/ThemeContext';
import { layout, MAX_TITLE_FONT_SCALE, spacing } from '../../../theme';
import type { Stage } from '../../../types/api';
import { Text } from '../../ui';
import { STAGE_APPEARANCE, STAGES } from '../caseAppearance';

interface StageStepperProps {
  currentStage: Stage;
}

/** Hidden from screen readers, which get the stage from its chip. */
export const StageStepper = ({
  currentStage,
}: StageStepperProps): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { tone } = STAGE_APPEARANCE[currentStage];
  const currentIndex = STAGES.indexOf(currentStage);

  return (
    <View aria-hidden style={styles.stepper}>
      {STAGES.map((stage, index) => (
        <View key={stage} style={styles.step}>
          <View
            style={[
              styles.bar,
              {
                backgroundColor:
                  colors[index <= currentIndex ? tone : 'border'],
              },
            ]}
          />
          <Text
            variant="footnote"
            color={stage === currentStage ? tone : 'textMuted'}
            weight={stage === currentStage ? 'semibold' : 'regular'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            style={styles.label}
          >
            {t(`common.stages.${stage}`)}
          </Text>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', gap: spacing.xs },
  step: { flex: 1, gap: spacing.xs },
  bar: { height: 5, borderRadius: layout.pillRadius },
  label: { fontSize: 11 },
});
