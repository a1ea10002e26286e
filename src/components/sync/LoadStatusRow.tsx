import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { Chip } from '../common/Chip';
import { Row } from '../common/Row';

interface LoadStatusRowProps {
  status: 'loading' | 'failed';
  /** The plural noun for the items of the list. */
  itemsName: string;
  failureDetail?: string;
  onRetry: () => void;
}

/** The last row of a list of backups that is loading or has failed to load. */
export function LoadStatusRow({ status, itemsName, failureDetail, onRetry }: LoadStatusRowProps): ReactElement {
  if (status === 'loading') {
    return (
      <Row icon="history" tone="neutral" label={`Loading ${itemsName}…`} trailing={<ActivityIndicator size={20} />} />
    );
  }
  return (
    <Row
      icon="alert-circle-outline"
      tone="warning"
      label={`Couldn't load ${itemsName}`}
      detail={failureDetail}
      trailing={<Chip label="Retry" onPress={onRetry} />}
    />
  );
}
