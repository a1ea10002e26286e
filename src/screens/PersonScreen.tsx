import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { RoundButton } from '../components/common/RoundButton';
import { Row } from '../components/common/Row';
import { RowGroup } from '../components/common/RowGroup';
import { RowList } from '../components/common/RowList';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { PersonFormSheet } from '../components/people/PersonFormSheet';
import { PersonPositionRow } from '../components/people/PersonPositionRow';
import { PersonProfile } from '../components/people/PersonProfile';
import { useBottomInset } from '../hooks/common/useBottomInset';
import { useOpenSheet } from '../hooks/common/useSheets';
import { usePersonDetail } from '../hooks/people/usePersonDetail';
import type { StackScreenProps } from '../navigation/routes';
import { formatCount } from '../utils/text';

export function PersonScreen({ navigation, route }: StackScreenProps<'Person'>): ReactElement {
  const openSheet = useOpenSheet();
  const bottomInset = useBottomInset();
  const { person, positions, deleteWithConfirmation } = usePersonDetail(route.params.personId);

  if (!person) {
    return (
      <Screen header={<ScreenHeader title="Person" />}>
        <EmptyState
          graphic="account-off-outline"
          tone="neutral"
          title="This person was deleted"
          message="Any positions they held are now open."
        >
          <Button label="Go back" variant="secondary" onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }

  const editButton = (
    <RoundButton icon="pencil-outline" label="Edit" onPress={() => openSheet(<PersonFormSheet person={person} />)} />
  );
  const listFooter = (
    <>
      {positions.length === 0 && (
        <RowGroup heading="Positions">
          <Row
            icon="sitemap-outline"
            tone="neutral"
            label="No position yet"
            detail="Open a chart and tap a card to assign this person."
          />
        </RowGroup>
      )}
      <View style={{ paddingBottom: bottomInset }}>
        <RowGroup>
          <Row
            icon="trash-can-outline"
            tone="danger"
            label="Delete person"
            onPress={() => deleteWithConfirmation(person)}
          />
        </RowGroup>
      </View>
    </>
  );

  return (
    <Screen header={<ScreenHeader title="Person" actions={editButton} />}>
      <RowList
        items={positions}
        getKey={({ position }) => position.id}
        getHeading={() => formatCount(positions.length, 'position')}
        renderRow={(item) => <PersonPositionRow {...item} />}
        header={<PersonProfile person={person} />}
        footer={listFooter}
      />
    </Screen>
  );
}
