import type { ReactElement } from 'react';
import { formatPeopleCount } from '../../domain/people/peopleCount';
import { MAX_RECIPIENT_COUNT, type TeamRecipients } from '../../domain/teams/teamRecipients';
import { useTeamEmail } from '../../hooks/teams/useTeamEmail';
import { formatNumber } from '../../utils/text';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';

interface EmailTeamFooterProps {
  recipients: TeamRecipients;
  subject: string;
}

export function EmailTeamFooter({ recipients, subject }: EmailTeamFooterProps): ReactElement {
  const { emails, holdersWithEmail } = recipients;
  const { isBusy, isMailUnavailable, composeMail, shareAddresses } = useTeamEmail(emails, subject);

  if (emails.length > MAX_RECIPIENT_COUNT) {
    const message = `One email can go to ${MAX_RECIPIENT_COUNT} addresses, and this team has ${formatNumber(emails.length)}. Tap a manager's card in the chart to email one branch at a time.`;
    return <Banner tone="warning" icon="alert-outline" message={message} />;
  }

  if (isMailUnavailable) {
    return (
      <>
        <Banner
          tone="warning"
          icon="email-off-outline"
          message="No mail account is set up on this phone."
          action={{ label: 'Try again', onPress: composeMail }}
        />
        <Button label="Share the addresses" icon="export-variant" isBusy={isBusy} onPress={shareAddresses} />
      </>
    );
  }

  return (
    <Button
      label={`Write to ${formatPeopleCount(holdersWithEmail.length)}`}
      icon="email-edit-outline"
      isBusy={isBusy}
      onPress={composeMail}
    />
  );
}
