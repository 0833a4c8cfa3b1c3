import { StyleSheet } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { useColors } from '../theme/ThemeProvider';
import { MAX_FONT_SCALE } from '../theme/typography';

/** `variant` is a key of typography.js, and `tone` a colour of tokens.js. */
export function Text({ variant = 'body', tone = 'text', align, grow, isStruck, style, ...props }) {
  const colors = useColors();
  return (
    <PaperText
      variant={variant}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        { color: colors[tone] },
        align && { textAlign: align },
        grow && styles.grow,
        isStruck && styles.struck,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
});
