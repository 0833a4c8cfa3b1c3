export { Divider } from 'react-native-paper';

export { ThemeProvider, useColors } from './theme/ThemeProvider';
export { MIN_TOUCH_SIZE, radius, shadows, spacing } from './theme/tokens';

export { Gradient } from './basics/Gradient';
export { Icon } from './basics/Icon';
export { Row, Stack } from './basics/Layout';
export { Text } from './basics/Text';
export { Touchable } from './basics/Touchable';

export { AmountRow } from './content/AmountRow';
export { Badge, CountBadge } from './content/Badge';
export { Callout } from './content/Callout';
export { Card, CardSegment } from './content/Card';
export { ExpandableCard } from './content/ExpandableCard';
export { FigureRow, Headline, HeadlineCard } from './content/Headline';
export { Avatar, IconChip } from './content/IconChip';
export { KeyValue } from './content/KeyValue';
export { ListRow } from './content/ListRow';
export { Meter } from './content/Meter';
export { Note } from './content/Note';
export { RecordCard } from './content/RecordCard';
export { Section } from './content/Section';
export { TileGrid } from './content/TileGrid';
export { Timeline } from './content/Timeline';
export { TruncatedRows } from './content/TruncatedRows';

export { Button } from './controls/Button';
export { Chip, FilterChips } from './controls/Chips';
export { IconButton } from './controls/IconButton';
export { Link } from './controls/Link';
export { NativePicker } from './controls/NativePicker';
export { Tabs } from './controls/Tabs';
export { CheckRow, SwitchRow } from './controls/ToggleRows';

export { ActionBar } from './screen/ActionBar';
export { Screen, ScrollBody } from './screen/Screen';
export { ToastHost } from './screen/ToastHost';

export { Detail, DetailScreen, QueryContent } from './data/Detail';
export { EmptyState } from './data/EmptyState';
export { createFilterOptions, useSearch } from './data/listControls';
export { PagedList } from './data/PagedList';
export { hasVisibleData, StaleDataBanner, useRefreshControl } from './data/QueryStates';
export { ShowMoreButton } from './data/ShowMoreButton';
export { Skeleton } from './data/Skeleton';

export { createMenuAction, MenuSheet, OptionSheet } from './sheets/ChoiceSheets';
export { ConfirmSheet } from './sheets/ConfirmSheet';
export { RecordPickerSheet } from './sheets/RecordPickerSheet';
export { Sheet } from './sheets/Sheet';
export { SheetHost } from './sheets/SheetHost';
export { useSheet } from './sheets/useSheet';

export { ChoiceField, PickerField, SelectField } from './form/ChoiceFields';
export { DateField } from './form/DateField';
export { FieldError, FieldFrame } from './form/FieldFrame';
export { FormList } from './form/FormList';
export { FormLoader } from './form/FormLoader';
export { ErrorHint, FormScreen, OfflineFormBanner } from './form/FormScreen';
export { FormSheet, ReasonSheet } from './form/FormSheet';
export { QuantityField } from './form/QuantityField';
export { RecordField } from './form/RecordField';
export { SuggestionChips } from './form/SuggestionChips';
export {
  AddressField,
  CodeField,
  IntegerField,
  MobileField,
  MoneyField,
  MultilineField,
  PasswordField,
  TextField,
} from './form/TextFields';
export { useField } from './form/useField';
export { createSubmitHandler, useValidatedForm } from './form/useValidatedForm';
