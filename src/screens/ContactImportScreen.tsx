import type { ReactElement } from 'react';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { LoadingState } from '../components/common/LoadingState';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ContactPicker } from '../components/contacts/ContactPicker';
import { PersonFormSheet } from '../components/people/PersonFormSheet';
import { useOpenSheet } from '../hooks/common/useSheets';
import { useDeviceContacts } from '../hooks/contacts/useDeviceContacts';
import type { StackScreenProps } from '../navigation/routes';

const TITLE = 'Import contacts';

export function ContactImportScreen({ navigation }: StackScreenProps<'ContactImport'>): ReactElement {
  const openSheet = useOpenSheet();
  const { state, retryLoading, openSystemSettings, chooseMoreContacts } = useDeviceContacts();

  if (state.status === 'ready' && state.candidates.length > 0) {
    const { candidates, isLimited } = state;
    return (
      <ContactPicker title={TITLE} candidates={candidates} isLimited={isLimited} onChooseMore={chooseMoreContacts} />
    );
  }

  const addPersonButton = (
    <Button
      label="Add a person manually"
      icon="plus"
      variant="secondary"
      onPress={() => openSheet(<PersonFormSheet onCreated={navigation.goBack} />)}
    />
  );

  return (
    <Screen header={<ScreenHeader title={TITLE} />}>
      {state.status === 'loading' && <LoadingState message="Reading your contacts…" />}
      {state.status === 'denied' && (
        <EmptyState
          graphic="account-lock-outline"
          tone="warning"
          title="Contacts access is off"
          message="To import people, allow Contacts in your phone's settings. Branchline reads only names, emails and phone numbers, and never changes a contact."
        >
          <Button label="Open phone settings" icon="cog-outline" onPress={openSystemSettings} />
          {addPersonButton}
        </EmptyState>
      )}
      {state.status === 'failed' && (
        <EmptyState
          graphic="alert-circle-outline"
          tone="danger"
          title="Couldn't read your contacts"
          message="Nothing was changed. Try again, or type in the people you need."
        >
          <Button label="Try again" icon="refresh" onPress={retryLoading} />
          {addPersonButton}
        </EmptyState>
      )}
      {state.status === 'ready' && state.isLimited && (
        <EmptyState
          graphic="account-lock-outline"
          tone="info"
          title="No contacts shared"
          message="Branchline sees only the contacts that you choose to share with it."
        >
          <Button label="Choose contacts" icon="account-multiple-check-outline" onPress={chooseMoreContacts} />
          {addPersonButton}
        </EmptyState>
      )}
      {state.status === 'ready' && !state.isLimited && (
        <EmptyState
          graphic="card-account-phone-outline"
          title="No contacts on this phone"
          message="Contacts that you save on this phone will appear here."
        >
          {addPersonButton}
        </EmptyState>
      )}
    </Screen>
  );
}
