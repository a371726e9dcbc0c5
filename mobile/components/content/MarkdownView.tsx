import { Montserrat_400Regular_Italic } from '@expo-google-fonts/montserrat/400Regular_Italic';
import { Montserrat_700Bold_Italic } from '@expo-google-fonts/montserrat/700Bold_Italic';
import RenderHtml, { type Element, type RenderHTMLProps } from '@native-html/render';
import { useFonts } from 'expo-font';
import { useMemo, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { fonts, space, type Palette } from '@/constants/theme';
import { usePalette } from '@/lib/hooks/useTheme';
import { openLink } from '@/lib/device/links';
import { feedback } from '@/lib/services/feedback';
import { i18n } from '@/lib/utils/i18n';
import { safeHtmlOf } from '@/lib/utils/markdown';
import { MeasuredWidth } from './MeasuredWidth';

const SYSTEM_FONTS = Object.values(fonts);
const RENDERERS_PROPS: RenderHTMLProps['renderersProps'] = {
  a: {
    onPress: (_event, href) =>
      void openLink(href).catch(() => feedback.error(i18n.t('pulse:linkFailed'))),
  },
};

// Loaded here, so that the document does not wait for them.
const ITALIC_FILES = {
  [fonts.italic]: Montserrat_400Regular_Italic,
  [fonts.boldItalic]: Montserrat_700Bold_Italic,
};

const BOLD_TAG = /^(strong|h\d|th|a)$/;

const tagsAround = (element: Element | null): string[] =>
  element ? [element.name, ...tagsAround(element.parent as Element | null)] : [];

/** Each face is a family of its own, so bold and italic do not add up by themselves. */
const DOM_VISITORS: RenderHTMLProps['domVisitors'] = {
  onElement(element) {
    const tags = tagsAround(element);
    const isBold = tags.some((tag) => BOLD_TAG.test(tag));
    if (isBold && tags.includes('em')) element.attribs.class = 'boldItalic';
  },
};
const CLASSES_STYLES = { boldItalic: { fontFamily: fonts.boldItalic } };

function stylesOf(palette: Palette): Pick<RenderHTMLProps, 'baseStyle' | 'tagsStyles'> {
  const bold = { fontFamily: fonts.bold, fontWeight: 'normal' } as const;
  const block = { marginTop: 0, marginBottom: space.md };
  const heading = (fontSize: number) => ({
    ...bold,
    fontSize,
    lineHeight: fontSize + 6,
    marginTop: space.md,
    marginBottom: space.sm,
  });
  const list = { ...block, paddingLeft: space.xl };
  const cell = {
    flexBasis: 0,
    minWidth: 0,
    padding: space.sm,
    fontSize: 14,
    lineHeight: 20,
    borderRightWidth: 1,
    borderBottomWidth: 1,
    borderColor: palette.border,
  };
  return {
    baseStyle: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 25, color: palette.text },
    tagsStyles: {
      h1: heading(20),
      h2: heading(18),
      h3: heading(16),
      h4: heading(16),
      h5: heading(16),
      h6: heading(16),
      p: block,
      ul: list,
      ol: list,
      li: { paddingLeft: space.xs },
      strong: bold,
      em: { fontFamily: fonts.italic, fontStyle: 'normal' },
      table: { ...block, borderTopWidth: 1, borderLeftWidth: 1, borderColor: palette.border },
      th: { ...cell, ...bold, backgroundColor: palette.borderLight },
      td: cell,
      a: {
        color: palette.primary,
        fontFamily: fonts.semibold,
        textDecorationColor: palette.primary,
      },
      blockquote: {
        ...block,
        marginLeft: 0,
        marginRight: 0,
        paddingLeft: space.md,
        borderLeftWidth: 3,
        borderLeftColor: palette.border,
      },
    },
  };
}

export function MarkdownView({ text }: { text: string }): ReactElement | null {
  const palette = usePalette();
  const styles = useMemo(() => stylesOf(palette), [palette]);
  const source = useMemo(() => ({ html: safeHtmlOf(text) }), [text]);
  const [loaded, failure] = useFonts(ITALIC_FILES);
  // A browser redraws text when its font arrives; a phone does not.
  if (Platform.OS !== 'web' && !loaded && !failure) return null;
  return (
    <MeasuredWidth>
      {(width) => (
        <RenderHtml
          {...styles}
          source={source}
          contentWidth={width}
          systemFonts={SYSTEM_FONTS}
          domVisitors={DOM_VISITORS}
          classesStyles={CLASSES_STYLES}
          renderersProps={RENDERERS_PROPS}
        />
      )}
    </MeasuredWidth>
  );
}
