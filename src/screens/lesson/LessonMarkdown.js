import { memo } from 'react';
import { View } from 'react-native';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';

import { AppText } from '../../components/AppText';
import { FONTS, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { createThemedStyles } from '../../context/theme';
import { bindUnits } from '../../domain/text/bindUnits';

const markdownParser = MarkdownIt({ typographer: true });

const RULES = {
  heading2: (node, children, parents, styles) => (
    <View key={node.key} style={styles.subheading}>
      <AppText variant="heading" role="heading">
        {node.children[0].children.map((child) => child.content).join('')}
      </AppText>
    </View>
  ),
  // The library's own rule draws a bullet as a barely visible middle dot on iOS.
  list_item: (node, children, [list], styles) => (
    <View key={node.key} style={styles.listItem}>
      <AppText variant="lesson" color="accent" style={styles.listMarker}>
        {list.type === 'ordered_list' ? `${node.index + 1}.` : '•'}
      </AppText>
      <View style={styles.listContent}>{children}</View>
    </View>
  ),
};

export const LessonMarkdown = memo(function LessonMarkdown({ text }) {
  const styles = useStyles();
  return (
    <Markdown markdownit={markdownParser} rules={RULES} style={styles}>
      {bindUnits(text)}
    </Markdown>
  );
});

const useStyles = createThemedStyles((colors) => ({
  body: { ...TYPOGRAPHY.lesson, color: colors.text, gap: SPACING.md },
  paragraph: { marginTop: 0, marginBottom: 0 },
  subheading: { marginTop: SPACING.md, marginBottom: -SPACING.xs },
  // The library's default is `fontWeight: 'bold'`, which Android cannot apply to a custom family.
  strong: { fontFamily: FONTS.semibold, fontWeight: 'normal' },
  bullet_list: { gap: SPACING.sm },
  ordered_list: { gap: SPACING.sm },
  listItem: { flexDirection: 'row', gap: 10 },
  listMarker: { fontFamily: FONTS.semibold, fontVariant: ['tabular-nums'] },
  listContent: { flex: 1 },
}));
