import { useNavigation } from '@react-navigation/native';
import { useSavedListsContext } from '../../context/SavedListsContext';
import useListActions from '../../hooks/saved/useListActions';
import useOpenTab from '../../hooks/navigation/useOpenTab';
import { CardList } from '../layout';
import MotionCard from '../motions/MotionCard';
import { Button, EmptyState, IconButton } from '../ui';
import ListHeading from './ListHeading';
import ListToolbar from './ListToolbar';

export default function ListContents({ list, banners, onEdit, onDelete }) {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { scheduler } = useSavedListsContext();
  const { removeMotion } = useListActions();
  const listId = list.id;

  function renderMotion({ item: motion }) {
    return (
      <MotionCard
        motion={motion}
        onPress={() => navigation.navigate('SavedMotion', { listId, motionId: motion.id })}
        action={
          <IconButton
            icon="remove-circle-outline"
            label="Remove from list"
            size={22}
            color="faint"
            onPress={() => removeMotion(list, motion)}
          />
        }
      />
    );
  }
  const header = (
    <>
      {banners}
      <ListHeading list={list}>
        {list.motions.length > 0 && (
          <Button
            icon="timer-outline"
            label="Practice with this list"
            onPress={() => openTab('Practice', { listId })}
          />
        )}
      </ListHeading>
      <ListToolbar list={list} onEdit={onEdit} onDelete={onDelete} />
    </>
  );
  return (
    <CardList
      testID="list-contents"
      data={list.motions}
      header={header}
      renderItem={renderMotion}
      onRefresh={scheduler.syncLists}
      ListEmptyComponent={
        <EmptyState
          icon="albums-outline"
          title="No motions yet"
          message="Tap a motion's bookmark to save it here."
          action={{ variant: 'main', label: 'Browse motions', onPress: () => openTab('Motions') }}
        />
      }
    />
  );
}
