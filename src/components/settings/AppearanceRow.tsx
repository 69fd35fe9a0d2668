import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useAppSelector } from '../../hooks/storeHooks';
import { appearanceSelected } from '../../store/preferencesSlice';
import {
  BottomSheet,
  IconTile,
  ListCard,
  ListRow,
  OptionRow,
  useSheet,
} from '../ui';

const OPTIONS = [
  { value: 'system', icon: 'phone-portrait-outline', tone: 'neutral' },
  { value: 'light', icon: 'sunny-outline', tone: 'warning' },
  { value: 'dark', icon: 'moon-outline', tone: 'stageReview' },
] as const;

export const AppearanceRow = (): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const appearance = useAppSelector(state => state.preferences.appearance);
  const sheet = useSheet();
  const title = t('settings.appearance.title');

  return (
    <>
      <ListRow
        title={title}
        value={t(`settings.appearance.${appearance}`)}
        hasChevron
        onPress={sheet.open}
      />
      <BottomSheet
        title={title}
        isVisible={sheet.isVisible && isFocused}
        onClose={sheet.close}
      >
        <ListCard role="radiogroup">
          {OPTIONS.map(({ value, icon, tone }) => (
            <OptionRow
              key={value}
              leading={<IconTile icon={icon} tone={tone} />}
              title={t(`settings.appearance.${value}`)}
              titleWeight="semibold"
              isSelected={value === appearance}
              onPress={() => dispatch(appearanceSelected(value))}
            />
          ))}
        </ListCard>
      </BottomSheet>
    </>
  );
};
