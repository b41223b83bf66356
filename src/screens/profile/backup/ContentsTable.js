import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ListCard } from '../../../components/ListCard';
import { Row } from '../../../components/Row';

/** `columns` is `[{ title, rows }]`, where `rows` is the result of `countContents`. */
export function ContentsTable({ columns }) {
  return (
    <ListCard>
      <Row aria-hidden style={styles.row}>
        <AppText variant="captionStrong" color="accent" style={styles.label}>
          Contents
        </AppText>
        {columns.map(({ title }) => (
          <AppText
            key={title}
            variant="captionStrong"
            color="accent"
            align="right"
            style={styles.cell}
          >
            {title}
          </AppText>
        ))}
      </Row>
      {columns[0].rows.map(({ label }, rowIndex) => {
        const countTexts = columns.map(
          ({ title, rows }) => `${rows[rowIndex].count} ${title.toLowerCase()}`
        );
        return (
          <Row
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${countTexts.join(', ')}`}
            style={styles.row}
          >
            <AppText variant="small" style={styles.label}>
              {label}
            </AppText>
            {columns.map(({ title, rows }) => (
              <AppText key={title} variant="smallStrong" align="right" style={styles.cell}>
                {rows[rowIndex].count}
              </AppText>
            ))}
          </Row>
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 9 },
  label: { flex: 3 },
  cell: { flex: 2, fontVariant: ['tabular-nums'] },
});
