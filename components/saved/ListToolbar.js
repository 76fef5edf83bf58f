import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { formatCount } from '../../domain/display.js';
import useListActions from '../../hooks/saved/useListActions';
import createThemedStyles from '../../styles/createThemedStyles';
import { RADII } from '../../styles/metrics';
import { ConfirmDialog, Icon, Touchable, Typography } from '../ui';
import ShareListSheet from './sharing/ShareListSheet';

const MIN_PAIR_WIDTH = 130;

/** Buttons wrap in pairs, so that none is left alone on a row. */
function ButtonPair({ children }) {
  const styles = useStyles();
  const flexBasis = MIN_PAIR_WIDTH * useWindowDimensions().fontScale;
  return <View style={[styles.pair, { flexBasis }]}>{children}</View>;
}

function ToolbarButton({ icon, iconColor = 'accentText', label, ...props }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={`${label} list`} style={styles.button} {...props}>
      <Icon name={icon} color={iconColor} />
      <Typography variant="badge">{label}</Typography>
    </Touchable>
  );
}

export default function ListToolbar({ list, onEdit, onDelete }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { deleteList } = useListActions();
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);

  function confirmDeletion() {
    onDelete?.();
    deleteList(list);
  }
  return (
    <View style={styles.toolbar}>
      <ButtonPair>
        <ToolbarButton icon="create-outline" label="Edit" onPress={onEdit} />
        <ToolbarButton
          icon="swap-vertical"
          label="Reorder"
          disabled={list.motions.length < 2}
          onPress={() => navigation.navigate('ReorderList', { listId: list.id })}
        />
      </ButtonPair>
      <ButtonPair>
        <ToolbarButton icon="share-outline" label="Share" onPress={() => setOpenDialog('share')} />
        <ToolbarButton
          icon="trash-outline"
          iconColor="danger"
          label="Delete"
          onPress={() => setOpenDialog('delete')}
        />
      </ButtonPair>
      {openDialog === 'share' && <ShareListSheet list={list} onClose={closeDialog} />}
      {openDialog === 'delete' && (
        <ConfirmDialog
          isDestructive
          title={`Delete ${list.name}?`}
          message={`This list holds ${formatCount(list.motions.length, 'motion')}. Deleting it can't be undone.`}
          confirmLabel="Delete"
          onConfirm={confirmDeletion}
          onCancel={closeDialog}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginBottom: 4 },
  pair: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, gap: 8 },
  button: {
    flex: 1,
    alignItems: 'center',
    gap: 4,
    paddingVertical: 10,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
}));
