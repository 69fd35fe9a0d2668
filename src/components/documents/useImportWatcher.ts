import { useNavigation } from '@react-navigation/native';
import { useShowToast } from '../../hooks/storeHooks';
import { IMPORT_FAILURE_TOAST } from '../../sync/files/fileImporter';

const SCREENS_WITH_FAILURES: unknown[] = ['Camera', 'Upload'];

/** Returns a function that shows a toast if an import fails while no screen lists the failure. */
export function useImportWatcher(): (
  result: Promise<boolean>,
) => Promise<void> {
  const navigation = useNavigation();
  const showToast = useShowToast();

  return async result => {
    const isImported = await result;
    const screenName = navigation.getState()?.routes.at(-1)?.name;
    if (!isImported && !SCREENS_WITH_FAILURES.includes(screenName)) {
      showToast(IMPORT_FAILURE_TOAST);
    }
  };
}
