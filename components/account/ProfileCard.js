import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatNumber } from '../../domain/display.js';
import useSavedLists from '../../hooks/saved/useSavedLists';
import useHasLargeText from '../../hooks/layout/useHasLargeText';
import createThemedStyles from '../../styles/createThemedStyles';
import { Button, ButtonRow, Card, Icon, StatStrip, Typography } from '../ui';

function ListTotals() {
  const lists = useSavedLists();
  const motionCount = lists.reduce((count, list) => count + list.motions.length, 0);
  return (
    <StatStrip
      stats={[
        { label: 'Lists', value: formatNumber(lists.length) },
        { label: 'Saved motions', value: formatNumber(motionCount) },
      ]}
    />
  );
}

function Avatar({ initial }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.avatar}>
      {initial ? (
        <Typography variant="title" color="onSelected">
          {initial}
        </Typography>
      ) : (
        <Icon name="person" size={24} color="onSelected" />
      )}
    </View>
  );
}

function ProfileHeader({ initial, title, caption }) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.header}>
      {!hasLargeText && <Avatar initial={initial} />}
      <View style={styles.text}>
        <Typography variant="heading">{title}</Typography>
        <Typography variant="caption" color="secondary">
          {caption}
        </Typography>
      </View>
    </View>
  );
}

export default function ProfileCard({ user }) {
  const navigation = useNavigation();
  if (user) {
    return (
      <Card variant="hero">
        <ProfileHeader
          initial={user.email[0].toUpperCase()}
          title={user.isModerator ? 'Signed in as a moderator' : "You're signed in"}
          caption={user.email}
        />
        <ListTotals />
      </Card>
    );
  }
  return (
    <Card variant="hero">
      <ProfileHeader
        title="You're not signed in"
        caption="An account keeps your lists safe, and on every device."
      />
      <ButtonRow>
        <Button isCompact label="Sign in" onPress={() => navigation.navigate('SignIn')} />
        <Button
          isCompact
          variant="outline"
          label="Create account"
          onPress={() => navigation.navigate('CreateAccount')}
        />
      </ButtonRow>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  avatar: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 26,
    backgroundColor: colors.selected,
  },
  text: { flex: 1, gap: 2 },
}));
