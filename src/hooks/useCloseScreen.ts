import { useNavigation } from '@react-navigation/native';

/** Like `goBack`, except that a repeated tap does not also pop the screen below. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();

  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
