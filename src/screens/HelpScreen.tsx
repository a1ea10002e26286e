import type { ReactElement } from 'react';
import { AppText } from '../components/common/AppText';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { HelpTopicRow } from '../components/help/HelpTopicRow';
import { HELP_SECTIONS } from '../components/help/helpTopics';
import { APP_VERSION } from '../config/app';
import { useStyles } from '../hooks/common/useAppTheme';
import { helpStyles } from '../styles/help/help.styles';

export function HelpScreen(): ReactElement {
  const styles = useStyles(helpStyles);
  return (
    <Screen header={<ScreenHeader title="Help and privacy" />} isScrollable>
      {HELP_SECTIONS.map(({ heading, topics }) => (
        <RowGroup key={heading} heading={heading}>
          {topics.map((topic) => (
            <HelpTopicRow key={topic.title} {...topic} />
          ))}
        </RowGroup>
      ))}
      <AppText variant="detail" color="onSurfaceMuted" style={styles.version}>
        Branchline {APP_VERSION}
      </AppText>
    </Screen>
  );
}
