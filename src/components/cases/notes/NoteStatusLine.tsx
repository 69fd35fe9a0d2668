import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AutosaveStatus } from '../../../hooks/useDraftAutosave';
import { spacing } from '../../../theme';
import { countCharacters, MAX_TEXT_LENGTH } from '../../../utils/textSchema';
import { Icon, Text } from '../../ui';

const STATUS_ICONS = {
  saving: 'ellipsis-horizontal',
  saved: 'checkmark',
  failed: 'alert-circle',
} as const;

interface NoteStatusLineProps {
  text: string;
  autosaveStatus: AutosaveStatus;
}

export const NoteStatusLine = ({
  text,
  autosaveStatus,
}: NoteStatusLineProps): ReactElement => {
  const { t } = useTranslation();
  const counts = { length: countCharacters(text), maxLength: MAX_TEXT_LENGTH };
  const statusColor = autosaveStatus === 'failed' ? 'danger' : 'textMuted';

  return (
    <View style={styles.line}>
      {autosaveStatus !== 'empty' && (
        <>
          <Icon
            name={STATUS_ICONS[autosaveStatus]}
            size={15}
            color={statusColor}
          />
          <Text variant="caption" color={statusColor} style={styles.status}>
            {t(`caseDetail.note.draft.${autosaveStatus}`)}
          </Text>
        </>
      )}
      <Text
        aria-label={t('caseDetail.note.counterLabel', counts)}
        variant="caption"
        color={counts.length > MAX_TEXT_LENGTH ? 'danger' : 'textMuted'}
        style={styles.counter}
      >
        {t('caseDetail.note.counter', counts)}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  status: { flex: 1 },
  counter: { fontVariant: ['tabular-nums'] },
});
