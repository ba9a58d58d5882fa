import { ScrollView } from 'react-native';
import { useScrollProps } from '@/hooks/useScrollProps';

export default function ScrollContent({ refresh, children }) {
  return <ScrollView {...useScrollProps(refresh)}>{children}</ScrollView>;
}
