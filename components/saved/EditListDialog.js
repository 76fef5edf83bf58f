import useListActions from '../../hooks/saved/useListActions';
import ListFormDialog from './ListFormDialog';

export default function EditListDialog({ list, onClose }) {
  const { updateListDetails } = useListActions();

  function saveDetails(details) {
    updateListDetails(list, details);
    onClose();
  }
  return <ListFormDialog list={list} onSubmit={saveDetails} onClose={onClose} />;
}
