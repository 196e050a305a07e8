export { Avatar } from './Avatar';
export { Badge, type BadgeProps } from './Badge';
export { Banner, ErrorBanner } from './Banner';
export { Button, IconButton } from './Button';
export { Card, Panel } from './Card';
export { Checkbox, CheckMark } from './Checkbox';
export { ChipGroup, type Option } from './ChipGroup';
export { DateField } from './DateField';
export { FormScrollView } from './FormScrollView';
export { Icon } from './Icon';
export { IconTile } from './IconTile';
export { IP_ADDRESS_KEYBOARD, SIGNED_NUMBER_KEYBOARD } from './keyboardTypes';
export { Logo } from './Logo';
export { InfoRow, MenuRow, type MenuRowProps } from './MenuRow';
export { mergeClasses } from './mergeClasses';
export { ModalFrame } from './ModalFrame';
export { ProgressBar } from './ProgressBar';
export { ProgressRing } from './ProgressRing';
export {
  CoveredEdgeContext,
  Screen,
  ScreenBody,
  ScreenHeader,
  type ScreenHeaderProps,
} from './Screen';
export { Select } from './Select';
export { ConfirmSheet, Sheet } from './Sheet';
export { LoadingState, QueryBoundary, StateMessage } from './StateMessage';
export { SwitchRow } from './SwitchRow';
export { Text } from './Text';
export { FormTextField, SearchField, TextField } from './TextField';
export {
  ColorSchemeContext,
  ThemeScope,
  useActiveColorScheme,
  useColors,
  type ColorName,
} from './theme/theme';
export { TONES, type Tone } from './theme/tones';
export { ToastProvider, useShowToast } from './Toast';
export { useAnnouncement } from './useAnnouncement';
export { useIsWide } from './useIsWide';
