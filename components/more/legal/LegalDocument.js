import Constants from 'expo-constants';
import { StyleSheet, View } from 'react-native';
import { ScrollContent } from '../../layout';
import { Card, RowGroup, Typography } from '../../ui';
import LinkRow from '../LinkRow';

function LegalSection({ title, paragraphs, link }) {
  return (
    <View style={styles.section}>
      <Typography role="heading" aria-level={2} variant="heading">
        {title}
      </Typography>
      {paragraphs.map((paragraph) => (
        <Typography key={paragraph} selectable color="secondary">
          {paragraph}
        </Typography>
      ))}
      {link && (
        <RowGroup>
          <LinkRow {...link} />
        </RowGroup>
      )}
    </View>
  );
}

/** Each of `sections` is { title, paragraphs, link }, where `link` holds a LinkRow's props. */
export default function LegalDocument({ summary, sections }) {
  const contact =
    Constants.expoConfig.extra.contactEmail ?? "the address in the app's store listing";
  return (
    <ScrollContent>
      <Card variant="hero">
        <Typography variant="overline" color="teal">
          In short
        </Typography>
        <Typography variant="cardTitle">{summary}</Typography>
      </Card>
      {sections.map((section) => (
        <LegalSection key={section.title} {...section} />
      ))}
      <LegalSection
        title="Contact"
        paragraphs={[`“We” are the people who run this Crossbench service. Write to ${contact}.`]}
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ section: { gap: 10, paddingTop: 12 } });
