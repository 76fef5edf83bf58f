import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../domain/display.js';
import { formatTabUrl } from '../../domain/tabs/tabAddress.js';
import { WrapRow } from '../layout';
import { Badge, Card, Icon, Typography } from '../ui';

const BADGES_BY_STATUS = {
  Pending: { icon: 'time-outline', tone: 'gold' },
  Imported: { icon: 'checkmark-circle-outline', tone: 'teal' },
  Rejected: { icon: 'close-circle-outline', tone: 'danger' },
};

const STAGE_DESCRIPTIONS = {
  reading: 'Reading the tab…',
  retrying: "The site is not answering. We'll keep trying for a day.",
  review: 'Waiting for a moderator.',
};

export default function SubmissionCard({ submission }) {
  const navigation = useNavigation();
  const { url, tournamentName, tournamentId, status, stage, reason, createdAt } = submission;
  const address = formatTabUrl(url);
  const description = reason ?? STAGE_DESCRIPTIONS[stage];
  const linkProps = tournamentId && {
    role: 'link',
    onPress: () => navigation.push('TournamentRounds', { tournamentId }),
  };
  return (
    <Card testID="submission-card" {...linkProps}>
      <WrapRow style={styles.statusRow}>
        <Badge label={status} {...BADGES_BY_STATUS[status]} />
        <Typography variant="caption" color="faint">
          Sent {formatDate(createdAt)}
        </Typography>
      </WrapRow>
      <View style={styles.titleRow}>
        <View style={styles.title}>
          {tournamentName && <Typography variant="cardTitle">{tournamentName}</Typography>}
          <Typography
            variant={tournamentName ? 'caption' : 'label'}
            color={tournamentName ? 'faint' : 'text'}
          >
            {address}
          </Typography>
        </View>
        {tournamentId && <Icon name="chevron-forward" size={18} color="faint" />}
      </View>
      {description && <Typography color="secondary">{description}</Typography>}
    </Card>
  );
}

const styles = StyleSheet.create({
  statusRow: { justifyContent: 'space-between' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1, gap: 2 },
});
