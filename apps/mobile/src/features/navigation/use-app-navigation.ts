import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { StackParamList } from './routes.ts';

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<StackParamList>>();
}
