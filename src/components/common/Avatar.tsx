import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { AVATAR_GRADIENTS, type Gradient } from '../../config/colorTokens';
import { getInitials, type PersonName } from '../../domain/records/personName';
import { useStyles } from '../../hooks/common/useAppTheme';
import { badgeStyles } from '../../styles/common/badges.styles';
import { DIAGONAL } from './AccentGradient';
import { Icon } from './Icon';

export type AvatarPerson = PersonName & { id: string };

interface AvatarProps {
  /** `undefined` draws the dashed avatar of an open position. */
  person: AvatarPerson | undefined;
  size?: number;
}

function getGradient(personId: string): Gradient {
  let checksum = 0;
  for (let index = 0; index < personId.length; index += 1) checksum += personId.charCodeAt(index);
  return AVATAR_GRADIENTS[checksum % AVATAR_GRADIENTS.length] ?? AVATAR_GRADIENTS[0];
}

export function Avatar({ person, size = 40 }: AvatarProps): ReactElement {
  const styles = useStyles(badgeStyles);
  const dimensions = { width: size, height: size };
  if (!person) {
    return (
      <View style={[styles.avatar, styles.openAvatar, dimensions]}>
        <Icon name="account-plus-outline" size={size / 2} color="warning" />
      </View>
    );
  }
  return (
    <LinearGradient aria-hidden colors={getGradient(person.id)} {...DIAGONAL} style={[styles.avatar, dimensions]}>
      <Text allowFontScaling={false} style={[styles.initials, { fontSize: Math.round(size * 0.36) }]}>
        {getInitials(person)}
      </Text>
    </LinearGradient>
  );
}
