import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';

const textFontUrls = import.meta.glob('../../assets/fonts/*.ttf', {
  query: '?url',
  import: 'default',
  eager: true,
});

/** Loads each font under its file's name, which is the PostScript name that a phone uses. */
export function loadFonts() {
  const urlsByPath = { ...textFontUrls, 'MaterialDesignIcons.ttf': iconFontUrl };
  return Promise.all(
    Object.entries(urlsByPath).map(async ([path, url]) => {
      const family = path.split('/').pop().replace('.ttf', '');
      document.fonts.add(await new window.FontFace(family, `url(${url})`).load());
    }),
  );
}
