import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/common/useAppTheme';
import { helpStyles } from '../../styles/help/help.styles';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import type { HelpTopic } from './helpTopics';

export function HelpTopicRow({ icon, title, paragraphs }: HelpTopic): ReactElement {
  const styles = useStyles(helpStyles);
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Row
        icon={icon}
        label={title}
        isExpanded={isExpanded}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="onSurfaceMuted" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.answer}>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph} color="onSurfaceVariant">
              {paragraph}
            </AppText>
          ))}
        </View>
      )}
    </View>
  );
}
