import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { TYPOGRAPHY } from '@/constants/theme';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { buildRichTextDocument } from '@/utils/buildRichTextDocument';
import { linkRichText } from '@/utils/domain/richTextLinks';
import { isExternalUrl } from '@/utils/domain/textLinks';

/** Shows sanitised `html` at its full height, in the theme's colours and the system's text size. */
export default function RichText({ html, variant = 'detail' }) {
  const { HtmlView } = useServices().device;
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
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
        })}
        onHeightChange={(contentHeight) => contentHeight > 0 && setHeight(contentHeight)}
        onOpenUrl={(url) => isExternalUrl(url) && openUrl(url)}
      />
    </View>
  );
}
