import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { Icon, ListCard, Section, Text, Touchable } from '../../ui';

const TOPICS = ['offline', 'unsent', 'conflict', 'support'] as const;

export const HelpTopics = (): ReactElement => {
  const { t } = useTranslation();
  const [expandedTopic, setExpandedTopic] = useState<string>();

  return (
    <Section title={t('settings.diagnostics.help.title')}>
      <ListCard>
        {TOPICS.map(topic => {
          const isExpanded = topic === expandedTopic;
          return (
            <View key={topic}>
              <Touchable
                aria-expanded={isExpanded}
                onPress={() => setExpandedTopic(isExpanded ? undefined : topic)}
                style={styles.question}
              >
                <Text style={styles.questionText}>
                  {t(`settings.diagnostics.help.${topic}.question`)}
                </Text>
                <Icon
                  name={isExpanded ? 'chevron-up' : 'chevron-down'}
                  size={16}
                />
              </Touchable>
              {isExpanded && (
                <Text variant="subhead" color="textMuted" style={styles.answer}>
                  {t(`settings.diagnostics.help.${topic}.answer`)}
                </Text>
              )}
            </View>
          );
        })}
      </ListCard>
    </Section>
  );
};

const styles = StyleSheet.create({
  question: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  questionText: { flex: 1 },
  answer: { marginTop: -spacing.xs, paddingBottom: spacing.md },
});
