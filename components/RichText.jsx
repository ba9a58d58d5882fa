import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { TYPOGRAPHY } from '@/constants/theme';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { buildRichTextDocument } from '@/utils/buildRichTextDocument';
import { SOURCE_LANGUAGE } from '@/utils/domain/createI18n';
import { parseLocale } from '@/utils/domain/locales';
import { linkRichText } from '@/utils/domain/richTextLinks';
import { isExternalUrl } from '@/utils/domain/textLinks';

/** Shows sanitised `html` at its full height, in the theme's colours and the system's text size. */
export default function RichText({ html, variant = 'detail' }) {
  const { t } = useTranslation();
  const { HtmlView } = useServices().device;
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [provider] = useSetting('provider');
  const openUrl = useOpenUrl();
  const [height, setHeight] = useState(TYPOGRAPHY[variant].lineHeight);
  // Text that an earlier version imported or cached has not been linked yet.
  const linkedHtml = useMemo(() => linkRichText(html), [html]);

  return (
    <View style={{ height }}>
      <HtmlView
        html={buildRichTextDocument(linkedHtml, {
          colors,
          fontSize: TYPOGRAPHY[variant].fontSize * fontScale,
          // The provider's text is not translated, so a screen reader must not read it in the app's language.
          language: parseLocale(provider?.defaultLocale ?? SOURCE_LANGUAGE).language,
          title: t('course.practicalInfo'),
        })}
        onHeightChange={(contentHeight) => contentHeight > 0 && setHeight(contentHeight)}
        onOpenUrl={(url) => isExternalUrl(url) && openUrl(url)}
      />
    </View>
  );
}
