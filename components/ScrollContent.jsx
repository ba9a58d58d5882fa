import { ScrollView } from 'react-native';
import { useScrollProps } from '@/hooks/useScrollProps';

export default function ScrollContent({ ref, refresh, children }) {
  return (
    <ScrollView ref={ref} {...useScrollProps(refresh)}>
      {children}
    </ScrollView>
  );
}
