import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { splitTextLinks } from '@/utils/domain/textLinks';
import AppText from './AppText';

/** Selectable plain text whose addresses and telephone numbers can be tapped. */
export default function LinkedText({ plainText }) {
  const openUrl = useOpenUrl();
  const segments = useMemo(() => splitTextLinks(plainText), [plainText]);
  return (
    <AppText selectable>
      {segments.map(({ text, url }, index) =>
        url ? (
          <AppText key={index} role="link" color="primary" style={styles.link} onPress={() => openUrl(url)}>
            {text}
          </AppText>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
