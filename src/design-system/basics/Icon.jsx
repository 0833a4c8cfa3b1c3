import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useColors } from '../theme/ThemeProvider';

/** A decorative Material Design icon. The control around it carries the label. */
export function Icon({ name, size = 20, tone = 'secondary' }) {
  return <MaterialDesignIcons name={name} size={size} color={useColors()[tone]} aria-hidden />;
}
