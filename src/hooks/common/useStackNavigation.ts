import { useNavigation } from '@react-navigation/native';
import type { StackNavigation } from '../../navigation/routes';

/**
 * Returns typed navigation for screens and sheets. Sheets are rendered outside the stack, where `replace` and `popTo`
 * do not exist; dispatch a `StackActions` action instead.
 */
export function useStackNavigation(): Pick<StackNavigation, 'navigate' | 'goBack' | 'dispatch'> {
  return useNavigation<StackNavigation>();
}
