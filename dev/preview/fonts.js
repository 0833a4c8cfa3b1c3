import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';

const textFontUrls = import.meta.glob('../../assets/fonts/*.ttf', {
  query: '?url',
  import: 'default',
  eager: true,
});

const CHINESE_RANGE = 'U+3000-9FFF, U+FF00-FFEF';
const CHINESE_SOURCES = {
  regular: 'local("PingFang SC Regular"), local("Noto Sans CJK SC")',
  bold: 'local("PingFang SC Semibold"), local("Noto Sans CJK SC Bold")',
};

/** A phone draws Chinese in a system font of the same weight. A browser has to be told which. */
function addChineseFallback(family) {
  const source = CHINESE_SOURCES[family.endsWith('Bold') ? 'bold' : 'regular'];
  document.fonts.add(new window.FontFace(family, source, { unicodeRange: CHINESE_RANGE }));
}

/** Loads each font under its file's name, which is the PostScript name that a phone uses. */
export function loadFonts() {
  const urlsByPath = { ...textFontUrls, 'MaterialDesignIcons.ttf': iconFontUrl };
  return Promise.all(
    Object.entries(urlsByPath).map(async ([path, url]) => {
      const family = path.split('/').pop().replace('.ttf', '');
      addChineseFallback(family);
      document.fonts.add(await new window.FontFace(family, `url(${url})`).load());
    }),
  );
}
