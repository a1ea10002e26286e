import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatPersonName } from '../../domain/records/personName';
import type { Person } from '../../domain/records/schemas';
import { useStyles } from '../../hooks/common/useAppTheme';
import { useOpenSheet } from '../../hooks/common/useSheets';
import { useContactLinks } from '../../hooks/people/useContactLinks';
import { peopleStyles } from '../../styles/people/people.styles';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { PersonFormSheet } from './PersonFormSheet';

/** The avatar, name, job note and contact details of `person`. */
export function PersonProfile({ person }: { person: Person }): ReactElement {
  const styles = useStyles(peopleStyles);
  const openSheet = useOpenSheet();
  const { openMailApp, openPhoneApp } = useContactLinks();
  const { email, phone, jobNote } = person;
  return (
    <>
      <View style={styles.profile}>
        <Avatar person={person} size={92} />
        <AppText role="heading" variant="headline" style={styles.profileName}>
          {formatPersonName(person)}
        </AppText>
        {jobNote !== '' && (
          <AppText variant="detail" color="onSurfaceMuted" style={styles.profileNote}>
            {jobNote}
          </AppText>
        )}
      </View>
      <RowGroup>
        {email ? (
          <Row icon="email-outline" label={email} detail="Email" role="link" onPress={() => openMailApp(email)} />
        ) : (
          <Row
            icon="email-plus-outline"
            tone="neutral"
            label="Add email"
            hasChevron
            onPress={() => openSheet(<PersonFormSheet person={person} focusedField="email" />)}
          />
        )}
        {phone ? (
          <Row icon="phone-outline" label={phone} detail="Phone" role="link" onPress={() => openPhoneApp(phone)} />
        ) : (
          <Row
            icon="phone-plus-outline"
            tone="neutral"
            label="Add phone"
            hasChevron
            onPress={() => openSheet(<PersonFormSheet person={person} focusedField="phone" />)}
          />
        )}
      </RowGroup>
    </>
  );
}
