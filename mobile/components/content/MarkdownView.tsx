import RenderHtml, { type RenderHTMLProps } from '@native-html/render';
import { useMemo, type ReactElement } from 'react';
import { fonts, space, type Palette } from '@/constants/theme';
import { usePalette } from '@/lib/hooks/useTheme';
import { openLink } from '@/lib/device/links';
import { safeHtmlOf } from '@/lib/utils/markdown';
import { MeasuredWidth } from './MeasuredWidth';

const SYSTEM_FONTS = Object.values(fonts);
const RENDERERS_PROPS: RenderHTMLProps['renderersProps'] = {
  a: { onPress: (_event, href) => void openLink(href) },
};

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
      th: bold,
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

export function MarkdownView({ text }: { text: string }): ReactElement {
  const palette = usePalette();
  const styles = useMemo(() => stylesOf(palette), [palette]);
  const source = useMemo(() => ({ html: safeHtmlOf(text) }), [text]);
  return (
    <MeasuredWidth>
      {(width) => (
        <RenderHtml
          {...styles}
          source={source}
          contentWidth={width}
          systemFonts={SYSTEM_FONTS}
          renderersProps={RENDERERS_PROPS}
        />
      )}
    </MeasuredWidth>
  );
}
