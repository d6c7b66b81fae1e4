import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';

import { colors } from '@/constants/colors';

export type IconName = IoniconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the enclosing control or the adjacent text carries the meaning. */
export function Icon({ name, size = 20, color = colors.primary }: Props) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
