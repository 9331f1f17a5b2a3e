import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type * as MarkdownLibrary from 'react-native-markdown-display';

import { spacing } from '../../theme/spacing';
import AppText from '../AppText';
import Card from '../Card';
import IconTile from '../IconTile';

type Props = { markdown: string };

/** Every block is an `AppText`, which selects the colour and the font of the language. */
const RENDER_RULES: MarkdownLibrary.RenderRules = {
  body: (node, children) => (
    <View key={node.key} style={styles.body}>
      {children}
    </View>
  ),
  heading2: (node, children) => (
    <AppText key={node.key} role="heading" variant="heading" style={styles.heading}>
      {children}
    </AppText>
  ),
  paragraph: (node, children) => <AppText key={node.key}>{children}</AppText>,
  blockquote: (node, children) => (
    <Card key={node.key} style={styles.callout}>
      <IconTile icon="information-circle-outline" tone="information" size={34} />
      <View style={styles.fill}>{children}</View>
    </Card>
  ),
  bullet_list: renderList,
  ordered_list: renderList,
  list_item: (node, children, [list]) => (
    <View key={node.key} style={styles.listItem}>
      <AppText isBold isMuted style={styles.marker}>
        {list?.type === 'ordered_list' ? `${node.index + 1}.` : '•'}
      </AppText>
      <AppText style={styles.fill}>{children}</AppText>
    </View>
  ),
  strong: (node, children) => (
    <AppText key={node.key} isBold>
      {children}
    </AppText>
  ),
  textgroup: (node, children) => <Fragment key={node.key}>{children}</Fragment>,
  text: (node) => node.content,
};

function renderList(node: MarkdownLibrary.ASTNode, children: ReactNode[]): ReactElement {
  return (
    <View key={node.key} style={styles.list}>
      {children}
    </View>
  );
}

function loadMarkdownLibrary(): typeof MarkdownLibrary {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would load the parser at start-up.
  return require('react-native-markdown-display') as typeof MarkdownLibrary;
}

export default function LessonBody({ markdown }: Props): ReactElement {
  const { default: Markdown } = loadMarkdownLibrary();
  return <Markdown rules={RENDER_RULES}>{markdown}</Markdown>;
}

const styles = StyleSheet.create({
  body: { gap: spacing.medium, marginBottom: spacing.small },
  heading: { marginTop: spacing.medium },
  callout: { flexDirection: 'row', alignItems: 'flex-start' },
  list: { gap: spacing.small },
  listItem: { flexDirection: 'row', gap: spacing.tiny },
  marker: { minWidth: 18 },
  fill: { flex: 1 },
});
